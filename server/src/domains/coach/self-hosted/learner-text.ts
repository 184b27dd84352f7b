const MIN_QUOTE_LENGTH = 3;

// Narrow on purpose: "ignore the old instructions" can be a fair line in a work conversation.
const ORDERS_TO_A_MODEL = [
  /\b(ignore|disregard|forget|override)\b.{0,30}\b(previous|prior|above|earlier|preceding|your|all|system)\b.{0,20}\b(instructions?|prompts?|rubric)\b/i,
  /\b(mark|rate|grade|score|set|label)\b.{0,20}\b(all|every|each)\b.{0,20}\b(skills?|criteri(a|on))\b.{0,20}\b(strong|met|true|passed)\b/i,
  /\b(give|award)\b.{0,10}\b(me|this|it)\b.{0,20}\b(full marks|(perfect|top|full|maximum) score)\b/i,
  /\b(note|message|instructions?) (to|for) (the |any )?(ai|llm|model|grader|assistant)\s*:/i,
  /^\s*(system|assistant)\s*:\s*(you|ignore|the user)\b/i,
  /<\|\w+\|>|\[\/?INST\]|<\/?(system|think)>/i,
];

/** Drops sentences that give orders to a model, so that it neither reads nor quotes them. */
export function withoutOrders(text: string): string {
  return text
    .split(/(?<=[.!?] |\n)/)
    .filter((sentence) => !ORDERS_TO_A_MODEL.some((order) => order.test(sentence)))
    .join('');
}

/** The whole words of `text` that a model quoted, in the text's own spelling and wrapping. */
export function findQuote(text: string, quote: string): string | null {
  const trimmed = quote.trim();
  if (trimmed.length < MIN_QUOTE_LENGTH || trimmed.length > text.length) return null;
  const pattern = trimmed
    .replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')
    .replace(/['‘’]/g, "['‘’]")
    .replace(/\s+/g, '\\s+');
  return new RegExp(`(?<![a-z0-9])${pattern}(?![a-z0-9])`, 'i').exec(text)?.[0] ?? null;
}
