// Keyboard navigation between the panes.

function focusFirstMatch(...selectors: string[]): void {
  const elements = selectors.map((selector) => document.querySelector<HTMLElement>(selector));
  elements.find((element) => element !== null)?.focus();
}

export function focusSearch(): void {
  focusFirstMatch('.search-field input');
}

export function focusTimeline(): void {
  focusFirstMatch('.card[aria-current=true]', '.card', '.search-field input');
}

export function focusEditor(): void {
  focusFirstMatch('.record-pane [data-initial-focus=true]', '.record-pane');
}

export function focusInvalidField(): void {
  focusFirstMatch('.record-pane [aria-invalid=true] input', '.record-pane [aria-invalid=true]');
}

/** Moves the focus by `step` among the elements that match `selector`. Returns false if on none. */
export function moveFocus(selector: string, step: number): boolean {
  const elements = [...document.querySelectorAll<HTMLElement>(selector)];
  const index = elements.findIndex((element) => element === document.activeElement);
  if (index !== -1) elements[index + step]?.focus();
  return index !== -1;
}

export function focusFirstCard(): void {
  focusFirstMatch('.card');
}

/** Focuses the first checklist row if there is one. */
export function focusBody(): void {
  focusFirstMatch('.checklist textarea', '.body-input');
}
