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

interface RecordPosition {
  id: string;
  eventAt: number;
}

interface NumberRow {
  firstNumber: number;
  storedNumber: number | null;
  lastUsedNumber: number | null;
}

/** Returns a number for each record. A stored record keeps its own while its minute is the same. */
export async function assignRecordNumbers(
  transaction: SqlExecutor,
  records: RecordPosition[],
): Promise<number[]> {
  const isInMinute = `record_number >= firstNumber
    AND record_number < firstNumber + ${NUMBERS_PER_MINUTE}`;
  const rows = await transaction.query<NumberRow>(
    `SELECT firstNumber,
       (SELECT record_number FROM records WHERE id = recordId AND ${isInMinute}) AS storedNumber,
       (SELECT max(record_number) FROM records WHERE ${isInMinute}) AS lastUsedNumber
     FROM (SELECT key, value ->> 0 AS recordId, value ->> 1 AS firstNumber FROM json_each(?))
     ORDER BY key`,
    [JSON.stringify(records.map(({ id, eventAt }) => [id, getFirstNumberOfMinute(eventAt)]))],
  );
  const lastAssignedNumbers = new Map<number, number>();
  return rows.map(({ firstNumber, storedNumber, lastUsedNumber }) => {
    if (storedNumber !== null) return storedNumber;
    const lastNumber = lastAssignedNumbers.get(firstNumber) ?? lastUsedNumber ?? firstNumber - 1;
    lastAssignedNumbers.set(firstNumber, lastNumber + 1);
    return lastNumber + 1;
  });
}
