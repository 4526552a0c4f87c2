import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { AttachmentCapture } from '@/lib/attachments/attachment-capture';
import type { CaptureNotice } from '@/lib/attachments/capture-listener';
import { excludeFromRecovery } from '@/lib/attachments/pending-photos';
import type { PhotoCaptureState, PhotoSource } from '@/lib/attachments/photo-capture';
import type { RecordingMode } from '@/lib/attachments/voice-capture';
import type { AttachmentContent } from '@/lib/records/types';
import { useAppContext } from '@/store/app-context-provider';

import { setFields, type UpdateEditor } from '../editor-state';

interface AttachmentOptions {
  recordId: string;
  items: AttachmentContent[];
  update: UpdateEditor;
  storeDraft(): Promise<void>;
}

export interface Attachments {
  capture: AttachmentCapture;
  items: AttachmentContent[];
  notices: CaptureNotice[];
  photoState: PhotoCaptureState;
  /** Null unless the microphone is on or its recording is being stored. */
  recordingMode: RecordingMode | null;
  /** Photos or a recording are on their way into `items`. */
  isBusy: boolean;
  addPhotos(source: PhotoSource): void;
  startRecording(mode: RecordingMode): void;
  removeItem(item: AttachmentContent): void;
  dismissNotice(notice: CaptureNotice): void;
}

/** Connects an `AttachmentCapture` to the Editor's state for as long as the Editor is open. */
export function useAttachments({
  recordId,
  items,
  update,
  storeDraft,
}: AttachmentOptions): Attachments {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const [notices, setNotices] = useState<CaptureNotice[]>([]);

  function changeItems(change: (current: AttachmentContent[]) => AttachmentContent[]): void {
    update((state) => setFields(state, { attachments: change(state.content.attachments) }));
  }

  const [capture] = useState(
    () =>
      new AttachmentCapture(context, {
        onAttachment: (item) => changeItems((current) => [...current, item]),
        onNotice: (notice) => setNotices((current) => [...current, notice]),
      }),
  );
  const { photos, voice } = capture;
  const photoState = useSyncExternalStore(photos.state.subscribe, photos.state.get);
  // Selecting one value keeps the ten level updates a second from rendering the whole Editor.
  const recordingMode = useSyncExternalStore(voice.state.subscribe, () => {
    const { status, mode } = voice.state.get();
    return status === 'idle' || status === 'requestingPermission' ? null : mode;
  });

  useEffect(() => () => void capture.close(), [capture]);
  useEffect(() => excludeFromRecovery(recordId), [recordId]);
  useEffect(() => navigation.addListener('blur', voice.stop), [navigation, voice]);

  // The draft's delay timer does not run in Android's background, where a recording can end.
  const storeLatestDraft = useEffectEvent(storeDraft);
  useEffect(() => void storeLatestDraft(), [items]);

  return {
    capture,
    items,
    notices,
    photoState,
    recordingMode,
    isBusy: photoState.status !== 'idle' || recordingMode !== null,
    addPhotos(source) {
      setNotices([]);
      photos.start({ source, attachments: items, storeDraft });
    },
    startRecording(mode) {
      setNotices([]);
      voice.start(mode);
    },
    removeItem(item) {
      setNotices((current) => current.filter(({ code }) => code !== 'photoLimit'));
      changeItems((current) => current.filter(({ id }) => id !== item.id));
    },
    dismissNotice: (notice) => setNotices((current) => current.filter((other) => other !== notice)),
  };
}
