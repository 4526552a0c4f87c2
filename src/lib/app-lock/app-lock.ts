import type { AppContext } from '@/lib/app-context';
import { createEmitter } from '@/lib/emitter';
import { logError } from '@/lib/log-error';
import { updateSetting } from '@/lib/settings/settings';
import type { AuthenticationResult } from '@/services/authentication';
import type { LifecycleState } from '@/services/lifecycle';

const BACKGROUND_TIMEOUT_MS = 60_000;

/** `covered` hides the content while the app is not in front, and ends without a prompt. */
export type AppLockState = 'off' | 'unlocked' | 'covered' | 'locked';

export class AppLock {
  private readonly changes = createEmitter<void>();
  private isLocked: boolean;
  private isPrompting = false;
  private backgroundedAt: number | null = null;

  constructor(
    private readonly context: AppContext,
    private isEnabled: boolean,
  ) {
    this.isLocked = isEnabled;
  }

  readonly subscribe = this.changes.addListener;

  readonly getState = (): AppLockState => {
    if (!this.isEnabled) return 'off';
    if (this.isLocked) return 'locked';
    return this.context.services.lifecycle.getState() === 'active' ? 'unlocked' : 'covered';
  };

  /** Prompts if the app starts locked, and follows the lifecycle. Returns a stop function. */
  start(): () => void {
    if (this.isEnabled) this.applyAppSwitcherProtection();
    if (this.isLocked) this.promptInBackground();
    return this.context.services.lifecycle.addListener((state) => this.handleLifecycle(state));
  }

  /** A phone whose passcode was removed opens, since nobody could ever authenticate on it. */
  async unlock(): Promise<void> {
    const result = await this.prompt('Unlock Daystrand');
    if (result !== 'success' && result !== 'unavailable') return;
    this.isLocked = false;
    this.backgroundedAt = null;
    this.changes.emit();
  }

  /** Returns `success` if the setting changed. */
  async setEnabled(isEnabled: boolean): Promise<AuthenticationResult> {
    const result = await this.prompt(isEnabled ? 'Turn on app lock' : 'Turn off app lock');
    const isAllowed = result === 'success' || (result === 'unavailable' && !isEnabled);
    if (!isAllowed) return result;
    await updateSetting(this.context, 'isAppLockEnabled', isEnabled);
    this.isEnabled = isEnabled;
    this.isLocked = false;
    this.backgroundedAt = null;
    this.applyAppSwitcherProtection();
    this.changes.emit();
    return 'success';
  }

  private async prompt(message: string): Promise<AuthenticationResult> {
    const { authentication } = this.context.services;
    if (this.isPrompting) return 'cancelled';
    this.isPrompting = true;
    try {
      if (!(await authentication.isAvailable())) return 'unavailable';
      return await authentication.authenticate(message);
    } finally {
      this.isPrompting = false;
    }
  }

  private promptInBackground(): void {
    this.unlock().catch((error: unknown) => logError('unlock prompt', error));
  }

  private applyAppSwitcherProtection(): void {
    this.context.services.system
      .setAppSwitcherProtection(this.isEnabled)
      .catch((error: unknown) => logError('app switcher protection', error));
  }

  private handleLifecycle(state: LifecycleState): void {
    const now = this.context.services.clock.now();
    if (state === 'background') this.backgroundedAt ??= now;
    if (state === 'active' && this.backgroundedAt !== null) {
      const elapsedMs = now - this.backgroundedAt;
      this.backgroundedAt = null;
      // Setting the clock back must not extend the grace period.
      if (this.isEnabled && (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0)) {
        this.isLocked = true;
        this.promptInBackground();
      }
    }
    this.changes.emit();
  }
}
