import type { AuthenticationResult, AuthenticationService } from '@/services/authentication';

export class FakeAuthentication implements AuthenticationService {
  /** The outcome of every prompt. `unavailable` also makes `isAvailable` false. */
  result: AuthenticationResult = 'success';
  readonly promptMessages: string[] = [];

  async isAvailable(): Promise<boolean> {
    return this.result !== 'unavailable';
  }

  async authenticate(promptMessage: string): Promise<AuthenticationResult> {
    this.promptMessages.push(promptMessage);
    return this.result;
  }
}
