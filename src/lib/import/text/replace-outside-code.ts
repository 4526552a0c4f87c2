// A fenced block, which may be unclosed, or a code span.
const CODE = /^ {0,3}(`{3,}|~{3,})[^`\n]*$[^]*?(?:^ {0,3}\1|(?![^]))|`[^`\n]+`/gm;

/** Applies `replaceText` to the Markdown between code blocks and code spans. */
export function replaceOutsideCode(
  markdown: string,
  replaceText: (text: string) => string,
): string {
  let result = '';
  let textStart = 0;
  for (const match of markdown.matchAll(CODE)) {
    result += replaceText(markdown.slice(textStart, match.index)) + match[0];
    textStart = match.index + match[0].length;
  }
  return result + replaceText(markdown.slice(textStart));
}

/** Removes blank lines at the start and white space at the end. Indentation stays. */
export function trimBlankLines(markdown: string): string {
  return markdown.replace(/^\s*\n/, '').trimEnd();
}
