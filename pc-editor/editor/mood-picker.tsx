import type { ReactElement } from 'react';

import { MOOD_NAMES } from '@/lib/records/display-names';
import { MOODS, type Mood } from '@/lib/records/types';

import { FieldError, getErrorAttributes } from '../components/field-error';
import { MoodFace } from '../components/mood-face';
import { updateContent } from '../store/editor-slice';
import { usePageDispatch } from '../store/store';

const NEUTRAL_MOOD: Mood = 3;

interface MoodPickerProps {
  mood: Mood | null;
  errorMessage: string | undefined;
}

export function MoodPicker({ mood, errorMessage }: MoodPickerProps): ReactElement {
  const dispatch = usePageDispatch();
  return (
    <div className="mood-picker">
      <p id="mood-prompt" className="prompt-text">
        How does today feel?
      </p>
      <div
        role="radiogroup"
        aria-labelledby="mood-prompt"
        {...getErrorAttributes('mood', errorMessage)}
      >
        {MOODS.map((option) => (
          <label key={option}>
            <input
              type="radio"
              name="mood"
              checked={option === mood}
              data-initial-focus={option === (mood ?? NEUTRAL_MOOD)}
              onChange={() => dispatch(updateContent({ mood: option }))}
            />
            <MoodFace mood={option} />
            {MOOD_NAMES[option]}
          </label>
        ))}
      </div>
      <FieldError fieldId="mood" message={errorMessage} />
    </div>
  );
}
