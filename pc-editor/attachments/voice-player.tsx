import { useRef, useState, type CSSProperties, type ReactElement } from 'react';

import { formatDuration } from '@/lib/format-quantity';
import type { AttachmentContent } from '@/lib/records/types';

import { IconButton } from '../components/button';
import { api } from '../store/api';

interface VoicePlayerProps {
  attachment: AttachmentContent;
  onRemove: () => void;
}

function pauseOtherPlayers(currentAudio: HTMLAudioElement): void {
  for (const audio of document.querySelectorAll('audio')) {
    if (audio !== currentAudio) audio.pause();
  }
}

export function VoicePlayer({ attachment, onRemove }: VoicePlayerProps): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  // A recording has up to several megabytes, so it is downloaded at the first Play.
  const [downloadFile, { isFetching }] = api.useLazyGetFileUrlQuery();
  const durationSec = attachment.durationSec ?? 0;

  async function togglePlayback(): Promise<void> {
    const audio = audioRef.current;
    if (audio === null || isFetching) return;
    if (isPlaying) return audio.pause();
    setHasFailed(false);
    try {
      const url = await downloadFile(attachment.filePath, true).unwrap();
      if (audio.src !== url) {
        audio.src = url;
        audio.currentTime = positionSec;
      }
      if (audio.isConnected) await audio.play();
    } catch (error) {
      // `play` also rejects when a pause interrupts it.
      setHasFailed(!(error instanceof DOMException && error.name === 'AbortError'));
    }
  }

  function seekTo(nextPositionSec: number): void {
    setPositionSec(nextPositionSec);
    if (audioRef.current) audioRef.current.currentTime = nextPositionSec;
  }

  return (
    <div className="voice-player" role="group" aria-label="Voice memo">
      <IconButton
        variant="primary"
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? 'pause' : 'play'}
        aria-busy={isFetching}
        onClick={togglePlayback}
      />
      {hasFailed ? (
        <p className="field-error" role="alert">
          This voice memo can’t be played here.
        </p>
      ) : (
        <input
          type="range"
          aria-label="Position"
          aria-valuetext={formatDuration(positionSec)}
          max={durationSec}
          step="any"
          value={positionSec}
          style={{ '--progress': positionSec / (durationSec || 1) } as CSSProperties}
          onChange={({ target }) => seekTo(target.valueAsNumber)}
        />
      )}
      <span className="numeric-text">
        {formatDuration(positionSec)} / {formatDuration(durationSec)}
      </span>
      <IconButton label="Remove voice memo" icon="close" onClick={onRemove} />
      <audio
        ref={audioRef}
        onPlay={({ currentTarget }) => pauseOtherPlayers(currentTarget)}
        onPlaying={() => setIsPlaying(true)}
        onPause={() => setIsPlaying(false)}
        onEnded={() => seekTo(0)}
        onTimeUpdate={({ currentTarget }) => setPositionSec(currentTarget.currentTime)}
      />
    </div>
  );
}
