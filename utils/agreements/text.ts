// The server applies the same rules; both sides run test-vectors/agreement-*.json.

/** `{{name}}`, where the name is in any script and can have spaces around it. */
const PLACEHOLDER = /\{\{ *([^{}\s][^{}\n]*?) *\}\}/g;
/** A paragraph whose first line is numbered, such as "1. Coverage", and is followed by more lines. */
const NUMBERED_CLAUSE = /^(\d+\. [^\n]{1,60})\n([^]+)$/u;

export interface Clause {
  heading: string | null;
  text: string;
}

/** Returns each name once, in order of first appearance. */
export function listPlaceholders(templateBody: string): string[] {
  return [...new Set([...templateBody.matchAll(PLACEHOLDER)].map(([, name = ""]) => name))];
}

export function formatPlaceholder(name: string): string {
  return `{{${name}}}`;
}

/** Replaces each placeholder with what `getReplacement` returns for its name. */
export function replacePlaceholders(body: string, getReplacement: (name: string) => string): string {
  return body.replace(PLACEHOLDER, (_placeholder, name: string) => getReplacement(name));
}

/** Splits `body` at blank lines. */
export function splitClauses(body: string): Clause[] {
  const paragraphs = body.split("\n\n").map((paragraph) => paragraph.trim());
  return paragraphs.filter(Boolean).map((paragraph) => {
    const [, heading = null, text = paragraph] = NUMBERED_CLAUSE.exec(paragraph) ?? [];
    return { heading, text };
  });
}
