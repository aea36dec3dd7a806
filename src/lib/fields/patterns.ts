/** An escape sequence; the group captures escaped punctuation. */
const ESCAPE_SEQUENCE = /\\(?:([ -/:-@[-`{-~])|.)/g;

/**
 * Tests `text` against a definition's pattern by code point, as the server does. An invalid pattern
 * matches nothing.
 */
export function matchesPattern(pattern: string, text: string): boolean {
  // Unicode mode rejects escapes such as `\-`, so escaped punctuation is written in hexadecimal.
  const source = pattern.replace(ESCAPE_SEQUENCE, (escape, punctuation?: string) =>
    punctuation === undefined ? escape : `\\x${punctuation.charCodeAt(0).toString(16)}`,
  );
  try {
    return new RegExp(source, 'u').test(text);
  } catch {
    return false;
  }
}
