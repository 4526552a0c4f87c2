declare const setProcessTimeZone: (timeZone: string) => void;

/**
 * Sets the IANA time zone until the current test ends. The test file's docblock must select
 * `./dev/jest/time-zone-environment.js` as its environment.
 */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
