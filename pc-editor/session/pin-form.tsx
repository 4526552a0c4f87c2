import { useRef, useState, type ReactElement, type SubmitEvent } from 'react';

import { formatCount, formatDuration } from '@/lib/format-quantity';
import { MAX_PIN_ATTEMPT_COUNT, PIN_LENGTH } from '@/lib/pc-link/api-types';

import { Button } from '../components/button';
import { FieldError, getErrorAttributes } from '../components/field-error';
import { useCurrentTime } from '../hooks/use-current-time';
import { api, getErrorMessage } from '../store/api';
import { startSession } from '../store/session-slice';
import { usePageDispatch } from '../store/store';

export function PinForm(): ReactElement {
  const dispatch = usePageDispatch();
  const inputRef = useRef<HTMLInputElement>(null);
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [submitPin, { isLoading }] = api.useSubmitPinMutation();
  const { data: attemptState } = api.useGetAttemptStateQuery();
  const { attemptsLeft = MAX_PIN_ATTEMPT_COUNT, blockedUntil = 0 } = attemptState ?? {};
  const blockedSec = Math.floor((blockedUntil - useCurrentTime()) / 1000);
  const isBlocked = blockedSec > 0;

  async function handleSubmit(event: SubmitEvent): Promise<void> {
    event.preventDefault();
    if (isLoading || isBlocked) return;
    inputRef.current?.focus();
    if (pin.length < PIN_LENGTH) {
      setErrorMessage(`Enter all ${PIN_LENGTH} digits.`);
      return;
    }
    setErrorMessage(undefined);
    const { data, error } = await submitPin(pin);
    if (data) {
      dispatch(startSession(data.token));
    } else if (error.code === 'wrongPin' || error.code === 'blocked') {
      setPin('');
      const isLastAttempt = 'attemptsLeft' in error && error.attemptsLeft === 0;
      setErrorMessage(isLastAttempt ? undefined : 'That PIN isn’t right.');
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <form className="pin-form" onSubmit={handleSubmit}>
      <div className="pin-field">
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <span
            key={index}
            aria-hidden
            data-active={index === Math.min(pin.length, PIN_LENGTH - 1)}
          >
            {pin[index]}
          </span>
        ))}
        <input
          ref={inputRef}
          aria-label="PIN"
          inputMode="numeric"
          autoComplete="off"
          autoFocus
          readOnly={isBlocked}
          value={pin}
          onChange={({ target }) =>
            setPin(target.value.normalize('NFKC').replace(/\D/g, '').slice(0, PIN_LENGTH))
          }
          {...getErrorAttributes('pin', errorMessage)}
        />
      </div>
      <div className="pin-messages">
        <FieldError fieldId="pin" message={isBlocked ? 'Too many wrong PINs.' : errorMessage} />
        {isBlocked && <p role="timer">Try again in {formatDuration(blockedSec)}</p>}
        {attemptsLeft > 0 && attemptsLeft < MAX_PIN_ATTEMPT_COUNT && (
          <p role="status">{formatCount(attemptsLeft, 'attempt')} left</p>
        )}
      </div>
      <Button type="submit" variant="primary" disabled={isBlocked} aria-busy={isLoading}>
        Connect
      </Button>
    </form>
  );
}
