import { speaksAsSelf } from '../words/grammar';
import { type Block, namesJobTitle, readsAsSentence } from './blocks';
import type { Month } from './dates';
import { type Period, periodInProse, periodOf, undated } from './periods';
import type { Sentence } from './sentences';

type Job = {
  hasTitle: boolean;
  hasBody: boolean;
  /** Its dates stand on the employer's line, so further titles below share them. */
  isEmployerDated: boolean;
};

/** Whether a sentence starts a job by itself, as a line that a date column runs into does. */
export function opensJob(sentence: Sentence, block: Block): boolean {
  if (!sentence.dates.some((date) => date.isRange)) return false;
  const startsWithDate = (sentence.dates[0]?.start ?? Infinity) <= sentence.start;
  return (
    startsWithDate ||
    !readsAsSentence(sentence.tokens) ||
    (!block.hasBullet && namesJobTitle(sentence.tokens))
  );
}

/** Follows a résumé from top to bottom, keeping track of when the work on each line was done. */
export class Timeline {
  period: Period = undated();
  private job: Job | null = null;

  constructor(
    private readonly text: string,
    private readonly today: Month,
  ) {}

  get followsJobHead(): boolean {
    return this.job?.hasBody === false;
  }

  readHeading({ dates }: Block): void {
    this.period = dates.length > 0 ? periodOf(dates, 'job') : undated();
    this.job = null;
  }

  readJobHead(block: Block): void {
    const job = this.jobOf(block);
    const hasTitle = namesJobTitle(block.tokens);
    if (block.dates.length > 0) {
      const dated = periodOf(block.dates, 'job');
      if (this.period.source === 'job') dated.ended = Math.max(dated.ended, this.period.ended);
      Object.assign(this.period, dated);
      job.isEmployerDated = block.tokens.length > 0 && !hasTitle && !job.hasTitle;
    }
    job.hasTitle ||= hasTitle;
    this.job = job;
  }

  /** The period of each of a block's sentences. */
  readBody(block: Block, sentences: readonly Sentence[]): Period[] {
    if (this.job) this.job.hasBody = true;
    if (block.afterBlank && this.period.source === 'prose') this.period = undated();
    const before = this.period;
    const periods = sentences.map((sentence) => this.readSentence(sentence, block));
    // A bullet's own date says nothing of the next bullet.
    if (block.hasBullet && !sentences.some((sentence) => opensJob(sentence, block)))
      this.period = before;
    return periods;
  }

  private readSentence(sentence: Sentence, block: Block): Period {
    const hasRange = sentence.dates.some((date) => date.isRange);
    const isStory = hasRange && speaksAsSelf(sentence.tokens);
    if (hasRange && !isStory && this.job && this.period.source === 'none') {
      Object.assign(this.period, periodOf(sentence.dates, 'job'));
    } else if (
      this.period.source !== 'job' ||
      opensJob(sentence, block) ||
      (isStory && !block.hasBullet)
    ) {
      this.period = periodInProse(this.text, sentence, this.period, this.today) ?? this.period;
    }
    return this.period;
  }

  /** The job that a head line belongs to: the open one, or a new one with a period of its own. */
  private jobOf(block: Block): Job {
    const { job, period } = this;
    const isDated = block.dates.length > 0;
    const hasTitle = namesJobTitle(block.tokens);
    const isLateDate = period.source === 'none' && block.tokens.length === 0;
    if (job && (!job.hasBody || isLateDate) && !(isDated && period.source === 'job')) return job;

    const isSubRole =
      !isDated && job !== null && (job.isEmployerDated || (!hasTitle && !block.afterBlank));
    const isPromotion = job?.hasBody === false && job.hasTitle && hasTitle && !block.afterBlank;
    if (isSubRole) this.period = { ...period, source: 'none' };
    else this.period = isPromotion ? { ...period } : undated();
    return { hasTitle: false, hasBody: false, isEmployerDated: isSubRole && job.isEmployerDated };
  }
}
