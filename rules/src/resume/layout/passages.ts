import { usesCase } from '../words/grammar';
import type { Token } from '../words/tokens';
import { type Block, joinWrappedLines, namesJobTitle, readsAsSentence } from './blocks';
import { findDates, type Month } from './dates';
import type { Section } from './headings';
import { inlineSection, isJobHead, isLabel, namesStudy } from './job-heads';
import { splitLines } from './lines';
import type { Period } from './periods';
import { sectionOpenedAt } from './sections';
import { type Sentence, splitSentences, withSigns } from './sentences';
import { opensJob, Timeline } from './timeline';

/** A sentence, bullet or title line, with where and when it stands. */
export type Passage = Sentence & { section: Section; isJobLine: boolean; period: Period };

function passageOf(
  { tokens, dates, start, end }: Sentence,
  section: Section,
  isJobLine: boolean,
  period: Period,
): Passage {
  return { tokens, dates, start, end, section, isJobLine, period };
}

function bodyPassages(text: string, block: Block, around: Section, timeline: Timeline): Passage[] {
  const isCourse = !block.hasBullet && namesStudy(block.tokens) && isLabel(block);
  const section = inlineSection(block.tokens) ?? (isCourse ? 'study' : around);
  const sentences = splitSentences(text, block);
  const periods = timeline.readBody(block, sentences);
  return sentences.map((sentence, at) => {
    const isJobLine =
      section !== 'study' &&
      opensJob(sentence, block) &&
      namesJobTitle(sentence.tokens) &&
      !readsAsSentence(sentence.tokens);
    return passageOf(sentence, section, isJobLine, periods[at] ?? timeline.period);
  });
}

/** Reads the text's layout: its sections, its jobs with their dates, and its whole sentences. */
export function readPassages(text: string, tokens: readonly Token[], today: Month): Passage[] {
  const hasCase = usesCase(tokens);
  const blocks = joinWrappedLines(text, splitLines(text, tokens, findDates(text)), hasCase);
  const timeline = new Timeline(text, today);
  const passages: Passage[] = [];
  let section: Section = 'unknown';
  let headingsHaveColons = false;

  blocks.forEach((block, at) => {
    const opened = sectionOpenedAt(blocks, at, {
      section,
      hasCase,
      followsJobHead: timeline.followsJobHead,
    });
    if (opened) {
      // "Achievements:" inside a job keeps the job's dates.
      const hasColon = text[block.end] === ':';
      const isInJob =
        timeline.period.source === 'job' && (opened === 'work' || opened === 'unknown');
      if (hasColon && !headingsHaveColons && isInJob) return;
      [section, headingsHaveColons] = [opened, hasColon];
      timeline.readHeading(block);
    } else if (isJobHead(blocks, at, section)) {
      timeline.readJobHead(block);
      const isTitled = namesJobTitle(block.tokens);
      if (block.dates.length > 0 && (isTitled || (section !== 'study' && section !== 'unknown')))
        section = 'work';
      passages.push(passageOf(withSigns(text, block), section, true, timeline.period));
    } else {
      for (const passage of bodyPassages(text, block, section, timeline)) passages.push(passage);
    }
  });
  return passages;
}
