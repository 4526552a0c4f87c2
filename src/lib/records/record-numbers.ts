// A record number is the minute of `eventAt` times 2^20, plus a sequence within that minute.
// FTS5 returns matches in rowid order, so a search meets them newest first and stops after a page.
import type { SqlExecutor } from '@/lib/database/database';

const NUMBERS_PER_MINUTE = 2 ** 20;

export function getFirstNumberOfMinute(eventAt: number): number {
  return Math.floor(eventAt / 60_000) * NUMBERS_PER_MINUTE;
}

export function getLastNumberOfMinute(eventAt: number): number {
  return getFirstNumberOfMinute(eventAt) + NUMBERS_PER_MINUTE - 1;
}

/** Returns a function that gives out an unused number for any of `eventTimes`. */
export async function createNumberAllocator(
  transaction: SqlExecutor,
  eventTimes: number[],
): Promise<(eventAt: number) => number> {
  const rows = await transaction.query<{ firstNumber: number; nextNumber: number | null }>(
    `SELECT value AS firstNumber,
       (SELECT max(record_number) + 1 FROM records
        WHERE record_number >= value AND record_number < value + ${NUMBERS_PER_MINUTE}) AS nextNumber
     FROM json_each(?)`,
    [JSON.stringify([...new Set(eventTimes.map(getFirstNumberOfMinute))])],
  );
  const nextNumbers = new Map(rows.map((row) => [row.firstNumber, row.nextNumber]));
  return (eventAt) => {
    const firstNumber = getFirstNumberOfMinute(eventAt);
    const recordNumber = nextNumbers.get(firstNumber) ?? firstNumber;
    nextNumbers.set(firstNumber, recordNumber + 1);
    return recordNumber;
  };
}
