import { GAP, LONGEST_GAP } from './phrase-syntax';
import { patternKey } from './stem';
import type { Token } from './tokens';

/** A phrase found at tokens `from` up to, but not including, `to`. */
export type Match<Label> = { label: Label; from: number; to: number };

export type PhraseIndex<Label> = {
  find: (tokens: readonly Token[]) => Match<Label>[];
  knows: (key: string) => boolean;
};

/** The keys that may fill one place in a phrase, or null for a gap. */
type Slot = readonly string[] | null;
type Phrase<Label> = { slots: Slot[]; labels: Label[] };

function fills(token: Token, slot: readonly string[]): boolean {
  for (const key of token.keys) if (slot.includes(key)) return true;
  return false;
}

/** Where the phrase ends if its slots from `place` on match at `at`, else -1. Punctuation ends it. */
function endOf(slots: Slot[], place: number, tokens: readonly Token[], at: number): number {
  const slot = slots[place];
  if (slot === undefined) return at;
  const token = tokens[at];
  if (token?.pause !== 'none') return -1;
  if (slot) return fills(token, slot) ? endOf(slots, place + 1, tokens, at + 1) : -1;
  for (let next = at; next <= at + LONGEST_GAP && tokens[next]?.pause === 'none'; next++) {
    const end = endOf(slots, place + 1, tokens, next);
    if (end >= 0) return end;
  }
  return -1;
}

/** The phrases that start with one key, filed under their second word. */
type Shelf<Label> = {
  alone: Label[];
  next: Map<string, Phrase<Label>[]>;
  afterGap: Map<string, Phrase<Label>[]>;
};

function file<Value>(drawer: Map<string, Value[]>, keys: Slot | undefined, value: Value): void {
  for (const key of keys ?? []) {
    const filed = drawer.get(key);
    if (filed) filed.push(value);
    else drawer.set(key, [value]);
  }
}

function shelve<Label>(phrases: readonly Phrase<Label>[]): Shelf<Label> {
  const shelf: Shelf<Label> = { alone: [], next: new Map(), afterGap: new Map() };
  for (const phrase of phrases) {
    const [, second, third] = phrase.slots;
    if (second === undefined) shelf.alone.push(...phrase.labels);
    else if (second) file(shelf.next, second, phrase);
    else file(shelf.afterGap, third, phrase);
  }
  return shelf;
}

/** Files phrases under their first word, so that one pass over a text finds them all. */
export function indexPhrases<Label>(
  groups: Iterable<readonly [Label, readonly string[]]>,
): PhraseIndex<Label> {
  const byText = new Map<string, Phrase<Label>>();
  const byFirstKey = new Map<string, Phrase<Label>[]>();
  const slotsByText = new Map<string, Slot>([[GAP, null]]);
  const vocabulary = new Set<string>();

  function slotOf(text: string): Slot {
    let slot = slotsByText.get(text);
    if (slot === undefined) {
      slot = text.split('|').map((word) => (word[0] === '@' ? word : patternKey(word)));
      slot.forEach((key) => vocabulary.add(key));
      slotsByText.set(text, slot);
    }
    return slot;
  }

  for (const [label, texts] of groups) {
    for (const text of texts) {
      let phrase = byText.get(text);
      if (!phrase) {
        phrase = { slots: text.split(' ').map(slotOf), labels: [] };
        byText.set(text, phrase);
        file(byFirstKey, phrase.slots[0], phrase);
      }
      phrase.labels.push(label);
    }
  }

  // Sorted on first use, since a résumé meets only a few hundred of the first words.
  const shelves = new Map<string, Shelf<Label>>();
  function shelfOf(key: string): Shelf<Label> | undefined {
    let shelf = shelves.get(key);
    const phrases = shelf ? undefined : byFirstKey.get(key);
    if (phrases) shelves.set(key, (shelf = shelve(phrases)));
    return shelf;
  }

  function find(tokens: readonly Token[]): Match<Label>[] {
    const matches: Match<Label>[] = [];
    function tryAll(phrases: Map<string, Phrase<Label>[]>, from: number, second: number): void {
      for (const key of tokens[second]?.keys ?? []) {
        const candidates = phrases.get(key);
        if (!candidates) continue;
        for (const { slots, labels } of candidates) {
          const to = endOf(slots, 1, tokens, from + 1);
          if (to >= 0) for (const label of labels) matches.push({ label, from, to });
        }
      }
    }
    tokens.forEach((token, from) => {
      for (const key of token.keys) {
        const shelf = shelfOf(key);
        if (!shelf) continue;
        for (const label of shelf.alone) matches.push({ label, from, to: from + 1 });
        if (shelf.next.size > 0) tryAll(shelf.next, from, from + 1);
        if (shelf.afterGap.size === 0) continue;
        for (let skip = 0; skip <= LONGEST_GAP; skip++)
          tryAll(shelf.afterGap, from, from + 1 + skip);
      }
    });
    return matches;
  }

  return { find, knows: (key) => vocabulary.has(key) };
}

/** Splits a comma-separated list of phrases written in source code. */
export function phraseList(text: string): string[] {
  return text.split(/,\s*/);
}
