import { addressOf } from '@career/rules/content/ids';
import { choicesOf, isChoiceItem } from '@career/rules/content/playable';
import type { RecentAnswer } from '@career/rules/learner/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '@/components/Disclosure';
import { CircleCheckIcon, CircleMinusIcon, CircleXIcon } from '@/components/icons';
import { Quote } from '@/components/Quote';
import { Text } from '@/components/Text';
import { percent, shortDate } from '@/core/format';
import { useLesson, useLessonListing } from '../content/hooks';
import { verdictOf } from '../player/ChoiceStep';
import { selectBooster, selectItem } from '../player/selectors';
import { Awaited } from '../shell/Awaited';
import { useAppSelector } from '../store/hooks';

const LOOKS = {
  right: { icon: CircleCheckIcon, tone: 'success' },
  partial: { icon: CircleMinusIcon, tone: 'warning' },
  wrong: { icon: CircleXIcon, tone: 'danger' },
} as const;

function AnswerDetails({
  answer: { itemId, choice, score },
}: {
  answer: RecentAnswer;
}): ReactElement {
  const { t } = useTranslation();
  const item = useAppSelector((state) => selectItem(state, itemId));
  const address = addressOf(itemId);
  const fetching = useLesson(!item && address?.source === 'lesson' ? address.parentId : null);
  if (!item) return <Awaited {...fetching} />;
  const choices = isChoiceItem(item) ? choicesOf(item) : [];
  const given = choices[choice ?? -1]?.text;
  const best = choices.find((one) => one.score === 1)?.text;
  const explanation =
    item.type === 'question'
      ? item.options.find((option) => option.score === 1)?.feedback
      : item.explanation.why;
  return (
    <>
      <Text variant="small">{item.prompt}</Text>
      {given && (
        <Quote
          tone={LOOKS[verdictOf(score)].tone}
          text={given}
          caption={t('progress.skill.yourAnswer')}
        />
      )}
      {best && score < 1 && (
        <Quote tone="success" text={best} caption={t('progress.skill.bestAnswer')} />
      )}
      <Text variant="small" tone="muted">
        <Text variant="label">{t('player.explanation.why')}: </Text>
        {explanation}
      </Text>
    </>
  );
}

export function RecentAnswerCard({ answer }: { answer: RecentAnswer }): ReactElement {
  const { t } = useTranslation();
  const listingOf = useLessonListing();
  const { source, parentId = '' } = addressOf(answer.itemId) ?? {};
  const booster = useAppSelector((state) =>
    source === 'booster' ? selectBooster(state, parentId) : undefined,
  );
  const verdict = verdictOf(answer.score);
  const isQuestion = source === 'starter' || source === 'lessonQuestion';
  const title = isQuestion
    ? t('common.itemTypes.question')
    : (booster?.title ?? listingOf(parentId).title);
  const result =
    answer.choice === null
      ? t('player.feedback.scoreLabel', { score: percent(answer.score) })
      : t(`progress.skill.results.${verdict}`);
  return (
    <Disclosure
      {...LOOKS[verdict]}
      title={title}
      subtitle={`${result} · ${shortDate(answer.date)}`}
    >
      <AnswerDetails answer={answer} />
    </Disclosure>
  );
}
