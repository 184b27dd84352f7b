import type { PlayableRewrite } from '@career/rules/content/playable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Quote } from '@/components/Quote';
import { FailureNotice } from '../shell/FailureNotice';
import { useTask } from '../store/hooks';
import { submitRewrite } from './coach';
import { CoachFeedback } from './CoachFeedback';
import { StepFrame, type StepProps } from './StepFrame';
import { useWrittenAnswer } from './use-written-answer';

const MIN_WORDS = 5;

export function RewriteStep(props: StepProps<PlayableRewrite>): ReactElement {
  const { t } = useTranslation();
  const { session, step, item } = props;
  const { result } = step;
  const grading = useTask(submitRewrite);
  const { field, submit } = useWrittenAnswer({
    session,
    step,
    label: t('player.yourVersion'),
    minWords: MIN_WORDS,
    isSending: grading.isPending,
    onSubmit: (text) => grading.mutate({ session, step, item, text }),
  });
  return (
    <StepFrame
      {...props}
      action={
        <>
          <FailureNotice
            error={grading.error}
            onRetry={submit}
            reassurance={t('player.draftKept')}
          />
          <Button label={t('player.getFeedback')} loading={grading.isPending} onPress={submit} />
        </>
      }
    >
      <Quote tone="warning" text={item.weakLine} caption={t('player.weakLine')} />
      {!result && field}
      {result?.answer?.kind === 'rewrite' && (
        <Quote tone="accent" text={result.answer.text} caption={t('player.yourVersion')} />
      )}
      {result?.grading && <CoachFeedback {...result.grading} />}
    </StepFrame>
  );
}
