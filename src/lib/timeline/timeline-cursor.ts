/** A position in timeline order. A page starts after it. */
export interface TimelinePosition {
  eventAt: number;
  createdAt: number;
  id: string;
}

export class InvalidCursorError extends Error {
  constructor(cursor: string) {
    super(`cursor ${JSON.stringify(cursor)} does not have the form eventAt.createdAt.id`);
  }
}

export function encodeCursor({ eventAt, createdAt, id }: TimelinePosition): string {
  return `${eventAt}.${createdAt}.${id}`;
}

export function decodeCursor(cursor: string): TimelinePosition {
  const [, eventAt, createdAt, id] = /^(-?\d{1,15})\.(-?\d{1,15})\.([\w-]+)$/.exec(cursor) ?? [];
  if (id === undefined) throw new InvalidCursorError(cursor);
  return { eventAt: Number(eventAt), createdAt: Number(createdAt), id };
}
