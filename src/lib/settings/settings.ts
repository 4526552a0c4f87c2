import type { AppContext } from '@/lib/app-context';
import type { SqlExecutor } from '@/lib/database/database';

/** The settings in SQLite. Times are milliseconds since the Unix epoch. */
export interface Settings {
  pcPort: number;
  isAppLockEnabled: boolean;
  firstChangeAt: number | null;
  lastChangeAt: number | null;
  lastBackupAt: number | null;
  backupReminderDismissedAt: number | null;
}

const DEFAULT_SETTINGS: Settings = {
  pcPort: 8420,
  isAppLockEnabled: false,
  firstChangeAt: null,
  lastChangeAt: null,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
};

export async function getSettings({ database }: AppContext): Promise<Settings> {
  const rows = await database.query<{ name: string; value: string }>('SELECT * FROM settings');
  const entries = rows.map((row): [string, unknown] => [row.name, JSON.parse(row.value)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(entries) };
}

export async function updateSetting<Name extends keyof Settings>(
  context: AppContext,
  name: Name,
  value: Settings[Name],
): Promise<void> {
  await context.database.query('REPLACE INTO settings VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
  context.changes.emit({ cause: 'settings' });
}

/** Stores when records first and last changed, which decides whether a backup is due. */
export async function storeChangeTime(transaction: SqlExecutor, now: number): Promise<void> {
  await transaction.query(
    `INSERT INTO settings VALUES ('firstChangeAt', ?), ('lastChangeAt', ?)
     ON CONFLICT DO UPDATE SET value = excluded.value WHERE name = 'lastChangeAt'`,
    [JSON.stringify(now), JSON.stringify(now)],
  );
}
