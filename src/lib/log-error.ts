/** Logs the failure of work that no caller waits for, or whose cause the user cannot act on. */
export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed`, error);
}
