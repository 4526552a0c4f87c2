import { parseMarkdown } from './parser';
import { getTokenCheckbox, type Checkbox } from './rules/checkbox-rule';

export class CheckboxNotFoundError extends Error {
  constructor(readonly offset: number) {
    super(`body has no checkbox at offset ${offset}`);
    this.name = 'CheckboxNotFoundError';
  }
}

export function findCheckboxes(body: string): Checkbox[] {
  return parseMarkdown(body).flatMap((token) => {
    const firstChild = token.children?.[0];
    return (firstChild && getTokenCheckbox(firstChild)) ?? [];
  });
}

/** Changes only the character at `offset`, and nothing if the checkbox already has that state. */
export function setCheckboxAt(body: string, offset: number, isChecked: boolean): string {
  const checkbox = findCheckboxes(body).find((candidate) => candidate.offset === offset);
  if (checkbox === undefined) throw new CheckboxNotFoundError(offset);
  if (checkbox.isChecked === isChecked) return body;
  return body.slice(0, offset) + (isChecked ? 'x' : ' ') + body.slice(offset + 1);
}
