import { GENERAL_ROLE_ID, type RoleSummary } from '../content/role';
import { correctTypo, partsOf, readTitle, wordsOf, type Title } from './title';
import {
  FIELD_DEPENDENT_WORDS,
  GENERIC_WORDS,
  HEAD_WORDS,
  IGNORED_WORDS,
  OTHER_FIELDS,
  SYNONYMS,
} from './vocabulary';

/** No job title is longer, and reading no further bounds the work. */
const MAX_TITLE_LENGTH = 200;

// Each shared word scores 1; the rest only order names that share equally many.
const IMPLIED_MANAGER = 0.5;
const PER_WORD_BETWEEN = -0.1;
/** English puts the job last: a Marketing Data Analyst is a data analyst. */
const PER_POSITION = 0.01;

interface RoleName<T> {
  role: T;
  terms: readonly string[];
}

/** The catalog role nearest to a free-text job title, or null when none is near. */
export function matchRole<T extends RoleSummary>(title: string, roles: readonly T[]): T | null {
  const spelt = offered(roles).flatMap((role) =>
    namesOf(role).map((name) => ({ role, words: wordsOf(name) })),
  );
  const names = spelt.map(({ role, words }) => ({ role, terms: readTitle(words).terms }));
  const known = new Set([
    ...spelt.flatMap(({ words }) => words),
    ...SYNONYMS.keys(),
    ...IGNORED_WORDS,
    ...HEAD_WORDS,
    ...OTHER_FIELDS,
  ]);

  // Qualifiers are read only while the job is unclear: "Director, Product" needs its second part,
  // and "Product Manager, Security" must not be swayed by its own.
  const words: string[] = [];
  let bareWordMatch: T | null = null;
  for (const part of partsOf(title.slice(0, MAX_TITLE_LENGTH))) {
    words.push(...wordsOf(part).map((word) => correctTypo(word, known)));
    const soFar = readTitle(words);
    const nearest = nearestName(soFar, names);
    if (nearest && !isGeneric(nearest.terms)) return nearest.role;
    bareWordMatch = inOtherField(soFar) ? null : (nearest?.role ?? bareWordMatch);
  }
  return bareWordMatch;
}

/** Roles for the picker, best first: each typed word must begin a word of one title or alias. */
export function searchRoles<T extends RoleSummary>(query: string, roles: readonly T[]): T[] {
  const byTitle = offered(roles).sort((a, b) => a.title.localeCompare(b.title, 'en'));
  if (query.trim() === '') return byTitle;
  const typed = wordsOf(query.slice(0, MAX_TITLE_LENGTH));
  if (typed.length === 0) return [];

  const found = byTitle
    .map((role, order) => ({ role, order, score: searchScore(typed, role) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || a.order - b.order)
    .map(({ role }) => role);
  if (found.length > 0) return found;
  const nearest = matchRole(query, roles);
  return nearest ? [nearest] : [];
}

function offered<T extends RoleSummary>(roles: readonly T[]): T[] {
  return roles.filter((role) => role.id !== GENERAL_ROLE_ID);
}

function namesOf(role: RoleSummary): string[] {
  return [role.title, ...role.aliases];
}

function isGeneric(terms: readonly string[]): boolean {
  return terms.length === 1 && terms.every((term) => GENERIC_WORDS.has(term));
}

function inOtherField(title: Title): boolean {
  return title.terms.some((term) => OTHER_FIELDS.has(term));
}

function nearestName<T>(title: Title, names: readonly RoleName<T>[]): RoleName<T> | null {
  let nearest: RoleName<T> | null = null;
  let best = 0;
  for (const name of names) {
    const score = nearness(title, name.terms);
    if (score > best) [nearest, best] = [name, score];
  }
  return nearest;
}

/** Zero unless the title holds every term of the name, in any order. */
function nearness(title: Title, name: readonly string[]): number {
  const impliesManager = title.headsFunction && !title.terms.includes('manager');
  const needed = name.filter((term) => !(impliesManager && term === 'manager'));
  const positions = needed.map((term) => title.terms.indexOf(term));
  if (positions.length === 0 || positions.includes(-1)) return 0;
  if (isGeneric(name) && title.terms.length > 1) return 0;
  if (inOtherField(title) && name.some((term) => FIELD_DEPENDENT_WORDS.has(term))) return 0;

  const last = Math.max(...positions);
  const between = last - Math.min(...positions) + 1 - needed.length;
  return (
    needed.length +
    (name.length - needed.length) * IMPLIED_MANAGER +
    between * PER_WORD_BETWEEN +
    last * PER_POSITION
  );
}

/** Best to worst: a whole name, a title's start, words of a title, an alias's start, its words. */
function searchScore(typed: readonly string[], role: RoleSummary): number {
  const query = typed.join(' ');
  const scores = namesOf(role).map((name, index) => {
    const words = wordsOf(name);
    if (!typed.every((prefix) => words.some((word) => word.startsWith(prefix)))) return 0;
    const text = words.join(' ');
    if (text === query) return 5;
    return (index === 0 ? 3 : 1) + (text.startsWith(query) ? 1 : 0);
  });
  return Math.max(...scores);
}
