import type { Catalog } from '../catalog';
import { describePlace, type Fault } from '../fault';
import { fileOf } from '../layout';
import { faultAt, ofType, within, type PlacedItem, type PlacedText } from './places';
import { covers, type Scope } from './scope';
import { findOverlaps, type Overlap } from './shingles';
import { findRepeats, wordsOf } from './words';

const NEAR_DUPLICATE = 0.5;
/** One item's options may be worded alike on purpose, to differ in the one thing that matters. */
const NEAR_DUPLICATE_IN_ONE_ITEM = 0.9;
/** Shorter texts, such as "Wait a week", can fairly turn up in two items. */
const MIN_WORDS_ACROSS_ITEMS = 5;

interface Passage extends PlacedText {
  /** The item that it is a part of. */
  owner?: PlacedItem;
}

/** The later of two texts gets the fault, so those in scope go last. */
function scopeLast(passages: Passage[], scope: Scope): Passage[] {
  return [
    ...passages.filter(({ file }) => !covers(scope, file)),
    ...passages.filter(({ file }) => covers(scope, file)),
  ];
}

function checkNearDuplicates(passages: Passage[]): Fault[] {
  const words = passages.map(({ text }) => wordsOf(text));
  const isTooClose = ({ later, earlier, similarity }: Overlap): boolean => {
    const owner = passages[later]?.owner;
    if (owner && owner === passages[earlier]?.owner)
      return similarity >= NEAR_DUPLICATE_IN_ONE_ITEM;
    return similarity >= NEAR_DUPLICATE && (words[later]?.length ?? 0) >= MIN_WORDS_ACROSS_ITEMS;
  };
  return findOverlaps(words, isTooClose).flatMap(({ later, earlier, similarity }) => {
    const [copy, original] = [passages[later], passages[earlier]];
    if (!copy || !original) return [];
    const percent = Math.round(similarity * 100);
    return faultAt(copy, `Near-duplicate (${percent}%) of ${describePlace(original)}`);
  });
}

function optionPassages(items: PlacedItem[], key: 'text' | 'feedback'): Passage[] {
  return ofType(items, 'scenario', 'question').flatMap((owner) =>
    owner.item.options.map((option, index) => ({
      ...within(owner, `options[${index}].${key}`),
      text: option[key],
      owner,
    })),
  );
}

/** `items` is the whole library's, whatever the scope. */
export function checkDuplicates(catalog: Catalog, items: PlacedItem[], scope: Scope): Fault[] {
  const lessons = [...catalog.lessons.values()].map((lesson) => ({
    file: fileOf('lessons', lesson.id),
    title: lesson.title,
    action: { field: 'doToday', text: lesson.doToday },
  }));
  const boosters = catalog.boosters.map((booster) => ({
    file: fileOf('boosters', booster.id),
    title: booster.title,
    action: { field: 'takeaway', text: booster.takeaway },
  }));
  const files = [...lessons, ...boosters];
  const titles = files.map(({ file, title }) => ({ file, field: 'title', text: title }));

  const passagesByKind: Passage[][] = [
    items.map((placed) => ({ ...within(placed, 'prompt'), text: placed.item.prompt })),
    optionPassages(items, 'text'),
    optionPassages(items, 'feedback'),
    files.map(({ file, action }) => ({ file, ...action })),
  ];
  return [
    ...findRepeats(scopeLast(titles, scope)).map(([title, first]) =>
      faultAt(title, `The same title as ${first.file}`),
    ),
    ...passagesByKind.flatMap((passages) => checkNearDuplicates(scopeLast(passages, scope))),
  ];
}
