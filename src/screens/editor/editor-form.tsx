import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/composites/banner';
import { Button } from '@/components/composites/button';
import { ConfirmSheet } from '@/components/containers/confirm-sheet';
import { Screen } from '@/components/containers/screen';
import { ThemedText } from '@/components/primitives/themed-text';
import { TypeBadge } from '@/components/primitives/type-badge';
import { SCREEN_MARGIN, spacing, textVariants } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import { describeSealing } from '@/lib/records/describe-sealing';
import { TYPE_NAMES } from '@/lib/records/display-names';
import { EditSession } from '@/lib/records/edit-session';
import type { EditStart } from '@/lib/records/start-edit';
import type { RecordContent } from '@/lib/records/types';
import { getIssueItemId, type ValidationIssue } from '@/lib/records/validation';
import { useAppContext } from '@/store/app-context-provider';

import { AttachmentButtons } from './attachments/attachment-buttons';
import { AttachmentList } from './attachments/attachment-list';
import { AttachmentStatus } from './attachments/attachment-status';
import { useAttachments } from './attachments/use-attachments';
import { useDeferredSave } from './attachments/use-deferred-save';
import { ConflictView } from './conflict-view';
import { DiscardGuard } from './discard-guard';
import { EditorFields } from './editor-fields';
import { createEditorState, focusField } from './editor-state';
import { EditorToolbar, TOOLBAR_CLEARANCE } from './editor-toolbar';
import { useDraft } from './use-draft';
import { useSave } from './use-save';

interface EditorFormProps {
  start: EditStart;
  onSaved(content: RecordContent): void;
}

export function EditorForm({ start, onSaved }: EditorFormProps): ReactElement {
  const context = useAppContext();
  const formatter = useDateFormatter();
  const [session] = useState(() => new EditSession(context, start));
  const [state, update] = useState(() => createEditorState(start.edit.content));
  const { content } = state;
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const storeDraft = useDraft(session, content);
  const attachments = useAttachments({
    recordId: start.edit.recordId,
    items: content.attachments,
    update,
    storeDraft,
  });

  function revealProblem([firstIssue]: ValidationIssue[]): void {
    const itemId = firstIssue && getIssueItemId(firstIssue);
    if (itemId) update((current) => focusField(current, `row:${itemId}`));
    else scroller.current?.scrollTo({ y: 0 });
  }

  const save = useSave({
    session,
    content,
    onReplaceContent: (copy) => update(createEditorState(copy)),
    onRefused: revealProblem,
    onSaved: () => onSaved(content),
  });
  const deferredSave = useDeferredSave(attachments, save.requestSave);
  const isSaving = deferredSave.isWaiting || save.status === 'saving';

  return (
    <Screen
      kind="close"
      title={
        <View style={styles.title}>
          <TypeBadge type={content.type} />
          <ThemedText
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1}
            style={styles.titleText}
          >
            {TYPE_NAMES[content.type]}
          </ThemedText>
        </View>
      }
      actions={
        save.conflict === null && (
          <Button
            label="Save"
            size="small"
            isBusy={isSaving}
            onPress={deferredSave.requestSave}
            style={styles.save}
          />
        )
      }
    >
      {save.conflict ? (
        <ConflictView conflict={save.conflict} content={content} onChoose={save.resolveConflict} />
      ) : (
        <>
          <KeyboardAwareScrollView
            ref={scroller}
            bottomOffset={TOOLBAR_CLEARANCE}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {save.status === 'failed' && (
              <Banner
                icon="alert-circle"
                iconColor="danger"
                message="Couldn’t save. Your text is still here. Check the phone’s free storage and try again."
              />
            )}
            <EditorFields state={state} issues={save.issues} update={update} />
            <AttachmentList attachments={attachments} />
            {/* A tap below the text continues the body, as on a page. */}
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={() => update((current) => focusField(current, 'body'))}
              style={styles.remainder}
            />
          </KeyboardAwareScrollView>
          <AttachmentStatus attachments={attachments} />
          <EditorToolbar state={state} update={update}>
            <AttachmentButtons attachments={attachments} isDisabled={isSaving} />
          </EditorToolbar>
        </>
      )}
      {content.releaseAt !== null && (
        <ConfirmSheet
          isVisible={save.status === 'confirmingSeal'}
          {...describeSealing(content.releaseAt, formatter)}
          confirmLabel="Seal"
          onConfirm={() => save.answerSeal(true)}
          onCancel={() => save.answerSeal(false)}
        />
      )}
      <DiscardGuard session={session} content={content} isAttaching={attachments.isBusy} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  // The header shares its row with three controls, so its size ignores the font step.
  titleText: { ...textVariants.title, flexShrink: 1 },
  save: { marginRight: spacing.sm + 2 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  remainder: { flexGrow: 1, minHeight: TOOLBAR_CLEARANCE },
});
