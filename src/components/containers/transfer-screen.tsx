import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/composites/button';
import { TransferProgressView } from '@/components/composites/transfer-progress-view';
import { FieldError } from '@/components/primitives/field-error';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';
import type { TransferTask } from '@/hooks/use-transfer-task';

import { ConfirmSheet } from './confirm-sheet';
import { Screen } from './screen';

interface TransferScreenProps {
  title: 'Backup' | 'Restore' | 'Import' | 'Export';
  /** While it runs, its progress replaces `children` and `footer`, and leaving asks first. */
  task?: TransferTask;
  /** Set when the step shows the task's failure at a field. The default is above `footer`. */
  isFailureShownAtField?: boolean;
  /** The step's buttons. They stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of each step of a backup, restore, import or export. */
export function TransferScreen({
  title,
  task,
  isFailureShownAtField = false,
  footer,
  children,
}: TransferScreenProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const [footerHeight, setFooterHeight] = useState(0);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  const { progress = null, failure = null } = task ?? {};
  // Once the last record is written, the commit goes ahead.
  const canCancel = progress !== null && !(progress.stage === 'commit' && progress.percent === 100);
  usePreventRemove(progress !== null, ({ data }) => setLeaveAction(data.action));
  if (leaveAction && !canCancel) setLeaveAction(null);

  function stopAndLeave(): void {
    task?.cancel();
    setLeaveAction(null);
    if (leaveAction) navigation.dispatch(leaveAction);
  }

  return (
    <Screen kind="back" title={title}>
      <KeyboardAwareScrollView
        // A new scroll view starts at the top, wherever the previous step was scrolled to.
        key={progress ? 'progress' : 'step'}
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        // Keeps the focused field, and the error below it, clear of the footer.
        bottomOffset={footerHeight - bottom + MIN_TOUCH_SIZE}
        contentContainerStyle={styles.content}
      >
        {progress ? <TransferProgressView progress={progress} /> : children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            { paddingBottom: bottom + spacing.md, backgroundColor: colors.background },
          ]}
        >
          {failure && !isFailureShownAtField && (
            <View style={styles.failure}>
              <FieldError message={failure.message} />
            </View>
          )}
          {progress ? (
            <Button
              label="Cancel"
              variant="secondary"
              disabled={!canCancel}
              isBusy={task?.isCancelling}
              onPress={task?.cancel}
            />
          ) : (
            footer
          )}
        </View>
      </KeyboardStickyView>
      <ConfirmSheet
        isVisible={leaveAction !== null}
        title={`Stop the ${title.toLowerCase()}?`}
        message="Your records stay as they were."
        confirmLabel="Stop"
        cancelLabel="Keep going"
        isDestructive
        onConfirm={stopAndLeave}
        onCancel={() => setLeaveAction(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.md,
  },
  failure: { padding: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md },
});
