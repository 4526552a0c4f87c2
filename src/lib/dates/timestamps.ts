// Records hold ISO 8601 strings; the database and the clock hold milliseconds.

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
