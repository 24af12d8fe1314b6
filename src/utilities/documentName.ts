import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

// Control characters, and surrogates that are not part of a pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\u0000-\u001f\u007f-\u009f\ud800-\udfff]/u;

/** Composes accents and collapses white space, so that equal-looking names are equal. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the message to show beside the field, or null when the name is valid. */
export function getNameError(name: string): string | null {
  const normalizedName = normalizeName(name);
  const codePointCount = Array.from(normalizedName).length;
  if (codePointCount === 0) {
    return 'Enter a name.';
  }
  if (codePointCount > MAX_NAME_LENGTH) {
    return `That name is too long. Use ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  if (UNSTORABLE_CHARACTER.test(normalizedName)) {
    return 'That name has a hidden character. Type it again.';
  }
  return null;
}

/** Appends `suffix`, shortening `name` so that the result stays within the limit. */
export function appendNameSuffix(name: string, suffix: string): string {
  const availableLength = MAX_NAME_LENGTH - Array.from(suffix).length;
  return Array.from(name).slice(0, availableLength).join('').trimEnd() + suffix;
}

/** The name of a preset or live setup. */
export const nameSchema = z
  .string()
  .overwrite(normalizeName)
  .refine(name => getNameError(name) === null, {
    error: issue =>
      `name must have 1 to ${MAX_NAME_LENGTH} printable code points, got ${JSON.stringify(
        issue.input,
      )}`,
  });
