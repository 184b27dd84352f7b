/** Gives every kind of space and line end one spelling. Offsets stay as they were. */
export function withPlainSpacing(text: string): string {
  return text
    .replace(/[\u00a0\u2000-\u200a\u202f\u205f\u3000]|\r(?=\n)/g, ' ')
    .replace(/[\r\f\v\u0085\u2028\u2029]/g, '\n');
}
