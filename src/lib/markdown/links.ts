const OPENABLE_URL = /^(?:https?:\/\/|mailto:|tel:)/i;
const WEB_URL = /^https?:\/\/(?:[^/?#]*@)?([^/?#]*)([^?#]*)/i;
const IMAGE_EXTENSION = /\.(?:avif|bmp|gif|heic|heif|jpe?g|png|svg|webp)$/i;

export function isOpenableUrl(url: string): boolean {
  return OPENABLE_URL.test(url);
}

export function isWebUrl(url: string): boolean {
  return WEB_URL.test(url);
}

/** Reads the path only, so a query or a fragment neither makes nor hides an image. */
export function isImageUrl(url: string): boolean {
  return IMAGE_EXTENSION.test(WEB_URL.exec(url)?.[2] ?? '');
}

/** Splits a web URL for a link card. The domain omits credentials, which can imitate a domain. */
export function splitWebUrl(url: string): { domain: string; path: string } {
  const [, host = '', path = ''] = WEB_URL.exec(url) ?? [];
  return { domain: host.toLowerCase().replace(/^www\./, ''), path: path === '/' ? '' : path };
}
