import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/composites/banner';
import type { IconName } from '@/components/primitives/icon';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useOpenAppSettings } from '@/hooks/use-open-app-settings';
import { useTheme } from '@/hooks/use-theme';
import type { CaptureNotice } from '@/lib/attachments/capture-listener';
import { describeNotice } from '@/lib/attachments/describe-notice';

import { PhotoProgress } from './photo-progress';
import { RecordingPanel } from './recording-panel';
import type { Attachments } from './use-attachments';

const NOTICE_ICONS: Partial<Record<CaptureNotice['code'], IconName>> = {
  cameraDenied: 'camera-outline',
  microphoneDenied: 'mic-off-outline',
  photoLimit: 'images-outline',
  recordingTooShort: 'mic-outline',
  recordingLimit: 'timer-outline',
  recordingInterrupted: 'mic-outline',
};

interface NoticeBannerProps {
  notice: CaptureNotice;
  onDismiss(): void;
}

function NoticeBanner({ notice, onDismiss }: NoticeBannerProps): ReactElement {
  const openAppSettings = useOpenAppSettings();
  const message = describeNotice(notice);
  useAnnouncement(message);
  const isDenial = notice.code === 'cameraDenied' || notice.code === 'microphoneDenied';
  return (
    <Banner
      icon={NOTICE_ICONS[notice.code] ?? 'alert-circle-outline'}
      message={message}
      action={isDenial ? { label: 'Open settings', onPress: openAppSettings } : undefined}
      onDismiss={onDismiss}
    />
  );
}

interface AttachmentStatusProps {
  attachments: Attachments;
}

/** Progress and notices. They ride above the toolbar, so a long body cannot hide them. */
export function AttachmentStatus({ attachments }: AttachmentStatusProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { capture, notices, photoState, recordingMode } = attachments;
  const isProcessing = photoState.status === 'processing';
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      {(notices.length > 0 || isProcessing || recordingMode !== null) && (
        <View style={[styles.stack, { backgroundColor: colors.background }]}>
          {notices.map((notice) => (
            <NoticeBanner
              key={notice.code}
              notice={notice}
              onDismiss={() => attachments.dismissNotice(notice)}
            />
          ))}
          {isProcessing && (
            <PhotoProgress state={photoState} onCancel={() => capture.photos.cancel()} />
          )}
          {recordingMode !== null && <RecordingPanel voice={capture.voice} />}
        </View>
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
});
