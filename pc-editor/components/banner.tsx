import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from './icon';

interface BannerProps {
  icon: IconName;
  tone: 'warning' | 'danger';
  message: string;
  children?: ReactNode;
}

export function Banner({ icon, tone, message, children }: BannerProps): ReactElement {
  return (
    <div className={`banner banner-${tone}`} role="alert">
      <Icon name={icon} />
      <p>{message}</p>
      {children}
    </div>
  );
}
