const IS_APPLE_PLATFORM = /Mac|iPad|iPhone/.test(navigator.userAgent);

/** `Ctrl+S`, or `⌘S` on Apple's systems. */
export function formatShortcut(key: string): string {
  return IS_APPLE_PLATFORM ? `⌘${key}` : `Ctrl+${key}`;
}

type KeyEvent = Pick<KeyboardEvent, 'key' | 'code' | 'ctrlKey' | 'metaKey' | 'altKey' | 'shiftKey'>;

/** Returns the lower-case letter pressed with Ctrl or Command, or null for any other event. */
export function getCommandLetter(event: KeyEvent): string | null {
  // On a Mac, Ctrl with a letter moves the cursor in text fields.
  const hasCommandKey = IS_APPLE_PLATFORM ? event.metaKey : event.ctrlKey || event.metaKey;
  if (!hasCommandKey || event.altKey || event.shiftKey) return null;
  // On a layout without Latin letters, the key's position stands for the letter.
  const letter = /^[a-z]$/i.test(event.key) ? event.key : /^Key(\w)$/.exec(event.code)?.[1];
  return letter?.toLowerCase() ?? null;
}
