import { isFunctionWord, wordSet } from '../words/grammar';
import type { Token } from '../words/tokens';
import { type Block, joinWrappedLines, namesJobTitle, readsAsSentence, usesCase } from './blocks';
import { findDates, type Month } from './dates';
import { type Section, sectionNamed } from './headings';
import { splitLines } from './lines';
import { type Period, periodInProse, periodOf, undated } from './periods';
import { type Sentence, splitSentences } from './sentences';

/** A sentence, bullet or title line, with where and when it stands. */
export type Passage = Sentence & { section: Section; isJobLine: boolean; period: Period };

const STUDY_WORDS =
  wordSet(`bsc msc ba bs ma ms mba phd beng meng bachelor bachelors masters diploma
  degree certificate certification certified course coursera udemy edx udacity bootcamp online
  fundamentals nanodegree masterclass workshop introduction gpa coursework modules`);

function namesStudy(tokens: readonly Token[]): boolean {
  return tokens.some(({ word }) => STUDY_WORDS.has(word));
}

function isLabel(block: Block | undefined): block is Block {
  if (!block || sectionNamed(block.tokens)) return false;
  return block.tokens.length <= 20 && !readsAsSentence(block.tokens);
}

/** A line of a job's head: its title, employer, place or dates. */
function isJobHead(blocks: readonly Block[], at: number, section: Section): boolean {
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
  if (block.dates.length > 0) return hasTitle || section === 'work' || !isLabel(blocks[at + 1]);
  if (
    block.tokens.slice(0, 4).some((token) => token.gap.includes(':')) &&
    block.tokens[0]?.gap.includes(':') === false
  )
    return false;
  if (hasTitle) return block.tokens.length <= 10;
  const isDatedHead = (other: Block | undefined): boolean =>
    isLabel(other) && other.dates.length > 0;
  return (
    block.tokens.length <= 8 &&
    ((!block.afterBlank && isDatedHead(blocks[at - 1])) ||
      isDatedHead(blocks[at + 1]) ||
      (isLabel(blocks[at + 1]) && isDatedHead(blocks[at + 2])))
  );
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
  if (block.tokens.slice(1).some((token) => token.pause !== 'none')) return false;
  const isShouted =
    hasCase && block.tokens.every((token) => token.casing === 'upper' || isFunctionWord(token));
  if (isShouted && block.end - block.start > 6) return true;
  const isInList = section === 'skills' || section === 'study';
  return block.afterBlank && (!isInList || !isLabel(next) || namesJobTitle(next.tokens));
}

/** The section that a line names for itself, as in "Skills: SQL". */
function inlineSection(tokens: readonly Token[]): Section | null {
  const colon = tokens.slice(0, 6).findIndex((token, at) => at > 0 && token.gap.includes(':'));
  return colon > 0 ? sectionNamed(tokens.slice(0, colon)) : null;
}

/** Reads the text's layout: its sections, its jobs with their dates, and its whole sentences. */
export function readPassages(text: string, tokens: readonly Token[], today: Month): Passage[] {
  const hasCase = usesCase(tokens);
  const blocks = joinWrappedLines(text, splitLines(text, tokens, findDates(text)), hasCase);
  const passages: Passage[] = [];
  let section: Section = 'unknown';
  let period = undated();
  let job = { hasTitle: false, hasBody: false, isOpen: false };

  blocks.forEach((block, at) => {
    const named =
      block.tokens.length > 0 && !(block.hasBullet && block.afterNewline)
        ? sectionNamed(block.tokens)
        : null;
    const isSubheading =
      period.source === 'job' &&
      named !== null &&
      /^(key |selected |notable )?(achievements|accomplishments|highlights|projects|tools|technologies|tech|stack)$/.test(
        block.tokens.map(({ word }) => word).join(' '),
      ) &&
      !block.afterBlank &&
      (text[block.end] === ':' || !job.hasBody);
    if (isSubheading) return;
    const followsHead = job.isOpen && !job.hasBody;
    if (named || (!followsHead && isOwnHeading(blocks, at, section, hasCase))) {
      section = named ?? 'unknown';
      period = block.dates.length > 0 ? periodOf(block.dates, 'job') : undated();
      job = { hasTitle: false, hasBody: false, isOpen: false };
      return;
    }

    if (isJobHead(blocks, at, section)) {
      const hasTitle = namesJobTitle(block.tokens);
      const isDated = block.dates.length > 0;
      const closesJob = job.isOpen && period.source === 'none' && block.tokens.length === 0;
      const isNewJob =
        !job.isOpen || (job.hasBody && !closesJob) || (isDated && period.source === 'job');
      if (isNewJob) {
        // Titles under one dated employer line share its dates.
        const sharesDates =
          !isDated && job.isOpen && !(hasTitle && job.hasTitle) && !block.afterBlank;
        const wasDated =
          !job.hasBody && period.source === 'job' && job.hasTitle && hasTitle && !block.afterBlank;
        period =
          sharesDates || wasDated ? { ...period, source: sharesDates ? 'none' : 'job' } : undated();
        job = { hasTitle: false, hasBody: false, isOpen: true };
      }
      if (isDated) {
        const dated = periodOf(block.dates, 'job');
        if (period.source === 'job') dated.ended = Math.max(dated.ended, period.ended);
        Object.assign(period, dated);
        if (hasTitle || section === 'summary' || section === 'personal' || section === 'skills')
          section = 'work';
      }
      job.hasTitle ||= hasTitle;
      passages.push({ ...block, section, isJobLine: true, period });
      return;
    }

    job.hasBody = true;
    if (block.afterBlank && period.source === 'prose') period = undated();
    const ownSection =
      inlineSection(block.tokens) ??
      (isLabel(block) && !block.hasBullet && namesStudy(block.tokens) ? 'study' : section);
    for (const sentence of splitSentences(text, block)) {
      const hasRange = sentence.dates.some((date) => date.isRange);
      const isLabelled = !readsAsSentence(sentence.tokens);
      const opensJob =
        hasRange &&
        (isLabelled ||
          (!block.hasBullet && namesJobTitle(sentence.tokens)) ||
          sentence.dates[0]?.start === sentence.start);
      if (hasRange && job.isOpen && period.source === 'none') {
        Object.assign(period, periodOf(sentence.dates, 'job'));
      } else if (opensJob || period.source !== 'job') {
        period = periodInProse(text, sentence, period, today) ?? period;
      }
      const isJobLine =
        opensJob && isLabelled && ownSection !== 'study' && namesJobTitle(sentence.tokens);
      passages.push({ ...sentence, section: ownSection, isJobLine, period });
      // A bullet's own date says nothing of the next bullet.
      if (block.hasBullet && period.source === 'prose' && !opensJob && sentence.end >= block.end)
        period = undated();
    }
  });
  return passages;
}
