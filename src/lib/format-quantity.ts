/** `100,000`. The app's text is English, so numbers in it are too. */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** `1 record`, `2 records` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `07`: at least two digits. */
export function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** `0:42`, `10:00` */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.round(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${padNumber(wholeSeconds % 60)}`;
}

/** `12 KB`, `184 MB`, `1.5 GB`, in the decimal units that phones use. */
export function formatBytes(byteCount: number): string {
  if (byteCount >= 1e9) return `${Number((byteCount / 1e9).toFixed(1))} GB`;
  if (byteCount >= 1e6) return `${Number((byteCount / 1e6).toFixed(byteCount < 1e7 ? 1 : 0))} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
