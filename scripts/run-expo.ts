import { spawn } from 'node:child_process';
import { once } from 'node:events';

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without it, Expo tries to download its DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI without network access or prompts. Rejects if it fails. */
export async function runExpo(...expoArguments: string[]): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`expo ${expoArguments[0]} exited with code ${exitCode}`);
}
