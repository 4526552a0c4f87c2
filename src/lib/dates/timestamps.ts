// Records hold ISO 8601 strings; the database and the clock hold milliseconds.
import { MAX_YEAR, MIN_YEAR } from '@/lib/records/limits';

const MIN_TIME = Date.UTC(MIN_YEAR, 0, 1);
const MAX_TIME = Date.UTC(MAX_YEAR, 11, 31, 23, 59);

/** One record with a time outside these years would make every backup fail its validation. */
export function clampToRecordYears(timestamp: number): number {
  return Math.min(Math.max(timestamp, MIN_TIME), MAX_TIME);
}

export function toIsoString(timestamp: number): string;
export function toIsoString(timestamp: number | null): string | null;
export function toIsoString(timestamp: number | null): string | null {
  return timestamp === null ? null : new Date(timestamp).toISOString();
}

export function toTimestamp(isoString: string): number;
export function toTimestamp(isoString: string | null): number | null;
export function toTimestamp(isoString: string | null): number | null {
  return isoString === null ? null : Date.parse(isoString);
}
