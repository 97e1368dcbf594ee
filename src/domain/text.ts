/** Trims `text` and replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the form of `text` that searches compare: lower case, no accents, straight apostrophes. */
export function normalizeSearchText(text: string): string {
  return collapseWhitespace(text)
    .replace(/[^ -~]+/g, run => run.normalize('NFD'))
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Returns the non-empty lines of `text`. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map(collapseWhitespace)
    .filter(Boolean);
}
