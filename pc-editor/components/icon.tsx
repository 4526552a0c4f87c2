import {
  add,
  alertCircleOutline,
  at,
  bulbOutline,
  checkboxOutline,
  checkmark,
  chevronBack,
  chevronForward,
  chevronUp,
  close,
  cloudOfflineOutline,
  documentTextOutline,
  flagOutline,
  happyOutline,
  helpCircleOutline,
  hourglassOutline,
  imageOutline,
  linkOutline,
  list,
  lockClosed,
  lockOpenOutline,
  logOutOutline,
  micOutline,
  notificationsOutline,
  pause,
  phonePortraitOutline,
  play,
  pricetagOutline,
  reorderTwoOutline,
  search,
  shapesOutline,
  timeOutline,
  trashOutline,
} from 'ionicons/icons';
import type { ReactElement } from 'react';

// Only the icons named here are bundled. The keys are the names that the phone app uses.
const ICON_DATA_URIS = {
  add,
  'alert-circle-outline': alertCircleOutline,
  at,
  'bulb-outline': bulbOutline,
  'checkbox-outline': checkboxOutline,
  checkmark,
  'chevron-back': chevronBack,
  'chevron-forward': chevronForward,
  'chevron-up': chevronUp,
  close,
  'cloud-offline-outline': cloudOfflineOutline,
  'document-text-outline': documentTextOutline,
  'flag-outline': flagOutline,
  'happy-outline': happyOutline,
  'help-circle-outline': helpCircleOutline,
  'hourglass-outline': hourglassOutline,
  'image-outline': imageOutline,
  'link-outline': linkOutline,
  list,
  'lock-closed': lockClosed,
  'lock-open-outline': lockOpenOutline,
  'log-out-outline': logOutOutline,
  'mic-outline': micOutline,
  'notifications-outline': notificationsOutline,
  pause,
  'phone-portrait-outline': phonePortraitOutline,
  play,
  'pricetag-outline': pricetagOutline,
  'reorder-two-outline': reorderTwoOutline,
  search,
  'shapes-outline': shapesOutline,
  'time-outline': timeOutline,
  'trash-outline': trashOutline,
};

export type IconName = keyof typeof ICON_DATA_URIS;

interface IconProps {
  name: IconName;
}

export function Icon({ name }: IconProps): ReactElement {
  // Inline markup takes the text color, which an image with the data URI would not.
  const dataUri = ICON_DATA_URIS[name];
  const markup = dataUri.slice(dataUri.indexOf('<svg'));
  return <span className="icon" aria-hidden dangerouslySetInnerHTML={{ __html: markup }} />;
}
