import type { CryptoService } from '@/services/crypto';
import type { Services } from '@/services/services';

import { ApiError } from './api-error';
import { MAX_PIN_ATTEMPT_COUNT, PIN_LENGTH, type AttemptStatus } from './api-types';
import { BLOCK_DURATION_MS, MAX_FAILURE_COUNT_PER_PIN } from './limits';

// Bytes from 250 up would make the digits 0 to 5 more likely than the others.
const UNBIASED_BYTE_LIMIT = 250;

function generatePin(crypto: CryptoService): string {
  let digits = '';
  while (digits.length < PIN_LENGTH) {
    for (const byte of crypto.getRandomBytes(PIN_LENGTH)) {
      if (byte < UNBIASED_BYTE_LIMIT) digits += byte % 10;
    }
  }
  return digits.slice(0, PIN_LENGTH);
}

/** Takes the same time wherever the first difference is. */
function isEqualInConstantTime(expected: string, actual: string): boolean {
  let difference = expected.length ^ actual.length;
  for (let index = 0; index < expected.length; index += 1) {
    difference |= expected.charCodeAt(index) ^ actual.charCodeAt(index);
  }
  return difference === 0;
}

/** Holds the PIN and counts failures. It is synchronous, so parallel guesses count one by one. */
export class PinVerifier {
  pin: string;
  isPinReplaced = false;
  private pinFailureCount = 0;
  private readonly failures = new Map<string, { count: number; lastFailureAt: number }>();

  constructor(
    private readonly services: Pick<Services, 'clock' | 'crypto'>,
    private readonly onPinChange: () => void,
  ) {
    this.pin = generatePin(services.crypto);
  }

  getAttemptStatus(clientAddress: string): AttemptStatus {
    const { count = 0, lastFailureAt = 0 } = this.failures.get(clientAddress) ?? {};
    if (count < MAX_PIN_ATTEMPT_COUNT) {
      return { attemptsLeft: MAX_PIN_ATTEMPT_COUNT - count, retryAfterSec: 0 };
    }
    const remainingMs = lastFailureAt + BLOCK_DURATION_MS - this.services.clock.now();
    return remainingMs > 0
      ? { attemptsLeft: 0, retryAfterSec: Math.ceil(remainingMs / 1000) }
      : { attemptsLeft: MAX_PIN_ATTEMPT_COUNT, retryAfterSec: 0 };
  }

  /** Throws `ApiError` if `clientAddress` is blocked or `pin` is wrong. */
  verifyPin(clientAddress: string, pin: string): void {
    const status = this.getAttemptStatus(clientAddress);
    if (status.attemptsLeft === 0) {
      throw new ApiError('blocked', 'Too many wrong PINs. Wait, then try again.', status);
    }
    if (isEqualInConstantTime(this.pin, pin)) {
      this.failures.delete(clientAddress);
      return;
    }
    const count = MAX_PIN_ATTEMPT_COUNT - status.attemptsLeft + 1;
    this.failures.set(clientAddress, { count, lastFailureAt: this.services.clock.now() });
    this.pinFailureCount += 1;
    if (this.pinFailureCount === MAX_FAILURE_COUNT_PER_PIN) this.replacePin();
    throw new ApiError('wrongPin', 'That PIN is wrong.', this.getAttemptStatus(clientAddress));
  }

  private replacePin(): void {
    this.pin = generatePin(this.services.crypto);
    this.isPinReplaced = true;
    this.pinFailureCount = 0;
    this.onPinChange();
  }
}
