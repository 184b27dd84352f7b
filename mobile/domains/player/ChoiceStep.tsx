import { type ChoiceItem, choicesOf } from '@career/rules/content/playable';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Quote } from '@/components/Quote';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useAnnouncement } from '@/components/use-announcement';
import { useAppDispatch } from '../store/hooks';
import { answer } from './repository';
import { shownChoices } from './shown-choices';
import { StepFrame, type StepProps } from './StepFrame';

export function verdictOf(score: number): 'right' | 'partial' | 'wrong' {
  if (score === 1) return 'right';
  return score > 0 ? 'partial' : 'wrong';
}

export function ChoiceStep(props: StepProps<ChoiceItem>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { session, step, item } = props;
  const { result } = step;
  const [picked, setPicked] = useState(
    result?.answer?.kind === 'choice' ? result.answer.index : null,
  );
  const [showsAll, setShowsAll] = useState(false);
  const choices = choicesOf(item);
  const isScript = item.type === 'spot_gap';
  const clearLine = isScript && session.form === 'easier' ? item.easier.clearLine : null;

  const labelOf = (score: number, isPicked: boolean): string => {
    const verdict = isScript
      ? t(score === 1 ? 'player.flaw' : 'player.soundLine')
      : t(`player.verdicts.${verdictOf(score)}`);
    return isPicked ? t('player.yourPick', { verdict }) : verdict;
  };
  useAnnouncement(result ? labelOf(result.score, true) : undefined);

  const check = (): void => {
    const choice = choices[picked ?? -1];
    if (picked === null || !choice) return;
    dispatch(
      answer(session.key, step.attemptId, {
        score: choice.score,
        answer: { kind: 'choice', index: picked, text: choice.text },
      }),
    );
  };

  return (
    <StepFrame
      {...props}
      action={<Button label={t('player.check')} disabled={picked === null} onPress={check} />}
    >
      {isScript && !result && <Text variant="label">{t('player.script')}</Text>}
      <ChoiceGroup label={t(isScript ? 'player.script' : 'player.options')}>
        {shownChoices(item, session.form, step.attemptId).map((index) => {
          const { text = '', score = 0 } = choices[index] ?? {};
          const isPicked = index === picked;
          const isMarked = result !== null && (isPicked || score === 1);
          const speaker = isScript ? item.lines[index]?.speaker : undefined;
          const isRuledOut = index === clearLine;
          return (
            <ChoiceRow
              key={index}
              title={speaker ? `${speaker}: ${text}` : text}
              selected={isPicked}
              result={isMarked ? verdictOf(score) : result || isRuledOut ? 'dimmed' : undefined}
              resultLabel={isMarked || isRuledOut ? labelOf(score, isPicked) : undefined}
              onPress={() => setPicked(index)}
            >
              {isScript
                ? isMarked &&
                  score === 1 && (
                    <Quote tone="success" text={item.betterLine} caption={t('player.betterLine')} />
                  )
                : (isMarked || showsAll) && (
                    <Text variant="small" testID="option-feedback">
                      {item.options[index]?.feedback}
                    </Text>
                  )}
            </ChoiceRow>
          );
        })}
      </ChoiceGroup>
      {result && !isScript && !showsAll && (
        <TextLink label={t('player.otherOptions')} onPress={() => setShowsAll(true)} />
      )}
    </StepFrame>
  );
}
