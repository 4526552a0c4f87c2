import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from './icon';

interface MessageViewProps {
  icon?: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Fills a pane for its empty, no-result and error states. */
export function MessageView({ icon, title, message, children }: MessageViewProps): ReactElement {
  return (
    <div className="message-view">
      {icon && <Icon name={icon} />}
      <h2>{title}</h2>
      {message && <p className="secondary-text">{message}</p>}
      {children}
    </div>
  );
}
