import type { Question, Scenario } from '@career/rules/content/item';
import type { Catalog } from '../catalog';
import type { Fault } from '../fault';
import { fileOf } from '../layout';
import { faultAt, ofType, textsIn, type PlacedItem } from './places';

const CATCH_ALL = /\b(?:all|none|both|any|either|neither) of the (?:above|below|other options)\b/i;
const CATCH_ALL_ALONE = /^(?:all|none|both|neither) of (?:these|them)\W*$/i;
// Case matters: "answer a question" and "option a colleague raised" name no letter.
const BY_LETTER = /\b(?:[Oo]ptions?|[Aa]nswer|[Cc]hoice) \(?[A-D]\b|\b[Oo]ption #?[1-4]\b/;
const BY_POSITION =
  /\bthe (?:first|second|third|fourth|last|previous|next) option\b|\b(?:options?|answers?) (?:above|below)\b(?=\s*[.,;:]| (?:is|are)\b)/i;
const EXPERT_CLAIM =
  /\bexperts?[\s\p{Pd}]+(?:written|authored)\b|\bwritten by (?:an )?experts?\b/iu;

function checkOptionWording(placed: PlacedItem<Question | Scenario>): Fault[] {
  const { prompt, ...rest } = placed.item;
  return textsIn(rest, placed).flatMap((at) => {
    const catchAll = CATCH_ALL.exec(at.text) ?? CATCH_ALL_ALONE.exec(at.text);
    if (catchAll && at.field.endsWith('.text')) {
      return [faultAt(at, `"${catchAll[0]}" is not an option of its own`)];
    }
    const reference = (BY_LETTER.exec(at.text) ?? BY_POSITION.exec(at.text))?.[0];
    // A situation may have an "Option B" of its own, which no shuffle moves.
    if (!reference || prompt.toLowerCase().includes(reference.toLowerCase())) return [];
    return [faultAt(at, `"${reference}" points at an option, but options are shuffled`)];
  });
}

function checkAuthorship({ skills, roles, lessons, starters, boosters }: Catalog): Fault[] {
  const files: (readonly [string, unknown])[] = [
    ...[...skills].map(([id, skill]) => [fileOf('skills', id), skill] as const),
    ...roles.map((role) => [fileOf('roles', role.id), role] as const),
    ...[...lessons].map(([id, lesson]) => [fileOf('lessons', id), lesson] as const),
    ...[...starters].map(([id, questions]) => [fileOf('starters', id), { questions }] as const),
    ...boosters.map((booster) => [fileOf('boosters', booster.id), booster] as const),
  ];
  return files
    .flatMap(([file, content]) => textsIn(content, { file, field: '' }))
    .filter(({ text }) => EXPERT_CLAIM.test(text))
    .map((at) => faultAt(at, 'The library is model-written and may not claim an expert author'));
}

export function checkWording(catalog: Catalog, items: PlacedItem[]): Fault[] {
  return [
    ...ofType(items, 'scenario', 'question').flatMap(checkOptionWording),
    ...checkAuthorship(catalog),
  ];
}
