import { isPast, speaksAsSelf, wordSet } from '../words/grammar';
import type { Token } from '../words/tokens';
import { type Block, namesJobTitle, readsAsSentence } from './blocks';
import { type Section, sectionNamed } from './headings';

const STUDY_WORDS =
  wordSet(`bsc msc ba bs ma ms mba phd beng meng bachelor bachelors masters diploma
  degree certificate certification certified course coursera udemy edx udacity bootcamp online
  fundamentals nanodegree masterclass workshop introduction gpa coursework modules`);

export function namesStudy(tokens: readonly Token[]): boolean {
  return tokens.some(({ word }) => STUDY_WORDS.has(word));
}

/** A name, a title or a short list: neither a heading nor a sentence. */
export function isLabel(block: Block | undefined): block is Block {
  if (!block || sectionNamed(block.tokens)) return false;
  const { tokens, dates } = block;
  const isDatedTitle =
    !block.hasBullet &&
    tokens.length < 10 &&
    dates.some((date) => date.isRange) &&
    namesJobTitle(tokens);
  if (isDatedTitle && !speaksAsSelf(tokens) && !tokens.some(isPast)) return true;
  return tokens.length <= 20 && !readsAsSentence(tokens);
}

/** The section that a line names for itself, as in "Skills: SQL". */
export function inlineSection(tokens: readonly Token[]): Section | null {
  const colon = tokens.slice(0, 6).findIndex((token, at) => at > 0 && token.gap.includes(':'));
  return colon > 0 ? sectionNamed(tokens.slice(0, colon)) : null;
}

/** A line of a job's head: its title, employer, place or dates. */
export function isJobHead(blocks: readonly Block[], at: number, section: Section): boolean {
  const block = blocks[at];
  if (!block) return false;
  const hasTitle = namesJobTitle(block.tokens);
  const hasRange = block.dates.some((date) => date.isRange);
  if (!isLabel(block)) return false;
  if (block.hasBullet && block.afterNewline && !hasRange) return false;
  if (block.dates.length > 0 && block.tokens.length === 0) return true;
  if (hasTitle && hasRange) return true;
  if (namesStudy(block.tokens) && (!hasTitle || section === 'study')) return false;
  if (section === 'study' || section === 'skills')
    return hasTitle && block.tokens.length < 6 && section === 'skills';
  if (hasRange) return true;
  if (inlineSection(block.tokens)) return false;
  if (block.dates.length > 0) return hasTitle || section === 'work' || !isLabel(blocks[at + 1]);
  if (block.tokens.slice(1, 4).some((token) => token.gap.includes(':'))) return false;
  if (hasTitle) return block.tokens.length <= 10;
  if (section === 'summary' || sectionNamed(blocks[at + 1]?.tokens ?? [])) return false;
  const isDatedHead = (other: Block | undefined): boolean =>
    isLabel(other) && other.dates.length > 0 && !namesStudy(other.tokens);
  return (
    block.tokens.length <= 8 &&
    ((!block.afterBlank && isDatedHead(blocks[at - 1])) ||
      isDatedHead(blocks[at + 1]) ||
      (isLabel(blocks[at + 1]) && isDatedHead(blocks[at + 2])))
  );
}
