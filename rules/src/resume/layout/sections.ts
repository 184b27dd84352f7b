import { isFunctionWord } from '../words/grammar';
import { NUMBER } from '../words/phrase-syntax';
import { is } from '../words/tokens';
import { type Block, namesJobTitle } from './blocks';
import { namesWishes, type Section, sectionNamed } from './headings';
import { isLabel } from './job-heads';

const WITHIN_A_JOB =
  /^(key |selected |notable )?(achievements|accomplishments|highlights|projects|tools|technologies|tech|stack)$/;

function wordsOf(block: Block | undefined): string {
  return block?.tokens.map(({ word }) => word).join(' ') ?? '';
}

/** A page number, or the name repeated at the top of a page. */
function isPageFurniture(blocks: readonly Block[], at: number): boolean {
  const hasNumber = blocks[at]?.tokens.some((token) => is(token, NUMBER)) ?? false;
  return hasNumber || (at > 0 && wordsOf(blocks[at]) === wordsOf(blocks[0]));
}

/** A heading of the writer's own, known only by its shape. */
function isOwnHeading(
  blocks: readonly Block[],
  at: number,
  section: Section,
  hasCase: boolean,
): boolean {
  const [block, next] = [blocks[at], blocks[at + 1]];
  if (!block || !next || block.hasBullet || block.dates.length > 0 || block.tokens.length > 5)
    return false;
  if (namesJobTitle(block.tokens) || sectionNamed(blocks[at - 1]?.tokens ?? [])) return false;
  if (block.tokens.slice(1).some((token) => /[,:;|·]/.test(token.gap))) return false;
  if (isPageFurniture(blocks, at)) return false;
  const isShouted =
    hasCase && block.tokens.every((token) => token.casing === 'upper' || isFunctionWord(token));
  if (isShouted && block.end - block.start > 6) return true;
  const isInList = section === 'skills' || section === 'study';
  return block.afterBlank && (!isInList || !isLabel(next) || namesJobTitle(next.tokens));
}

export type Surroundings = {
  section: Section;
  hasCase: boolean;
  /** The lines just above are a job's title, employer or dates. */
  followsJobHead: boolean;
};

/** The section that the block opens, or null if it is not a heading. */
export function sectionOpenedAt(
  blocks: readonly Block[],
  at: number,
  around: Surroundings,
): Section | null {
  const block = blocks[at];
  if (!block || block.tokens.length === 0 || (block.hasBullet && block.afterNewline)) return null;
  const named = sectionNamed(block.tokens);
  if (named) return around.followsJobHead && WITHIN_A_JOB.test(wordsOf(block)) ? null : named;
  if (around.followsJobHead || !isOwnHeading(blocks, at, around.section, around.hasCase))
    return null;
  return namesWishes(block.tokens) ? 'personal' : 'unknown';
}
