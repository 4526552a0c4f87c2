import type { ReactElement } from 'react';

import { Banner } from '@/components/composites/banner';
import type { IconName } from '@/components/primitives/icon';
import { useAnnouncement } from '@/hooks/use-announcement';

export interface NoticeProps {
  icon: IconName;
  message: string;
}

/** A banner that a screen reader speaks, because it can appear without a tap. */
export function Notice({ icon, message }: NoticeProps): ReactElement {
  useAnnouncement(message);
  return <Banner icon={icon} message={message} />;
}
