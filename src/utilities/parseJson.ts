/** Returns undefined for malformed JSON, so that the caller's schema treats it as invalid. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
