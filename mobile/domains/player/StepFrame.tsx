import { explanationStepsFor } from '@career/rules/content/form';
import type { PlayableItem } from '@career/rules/content/playable';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { LightbulbIcon, TriangleAlertIcon } from '@/components/icons';
import { Meter } from '@/components/Meter';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import type { ScreenBarProps } from '@/components/ScreenBar';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ITEM_EMBLEMS } from '@/components/topic-icons';
import { percent } from '@/core/format';
import { t } from '@/core/i18n';
import { useSkillInfo } from '../content/hooks';
import { closeBar } from '../shell/back-bar';
import { Explanation } from './Explanation';
import { useTargetTitle } from './hooks';
import type { Session, Step } from './model';

export interface StepProps<Item extends PlayableItem> {
  session: Session;
  step: Step;
  item: Item;
  isLast: boolean;
  onNext(): void;
}

export function progressBar({ steps }: Session): ScreenBarProps {
  const answered = steps.filter((step) => step.result).length;
  return {
    ...closeBar(),
    centre: (
      <Meter
        value={answered / steps.length}
        label={t('player.stepOf', { number: answered, count: steps.length })}
      />
    ),
  };
}

interface StepFrameProps extends StepProps<PlayableItem> {
  /** The footer until the item is answered. */
  action: ReactNode;
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
  onContentSizeChange?(): void;
}

/** What every item shares: the situation in its form, and the explanation only once answered. */
export function StepFrame({
  session,
  step,
  item,
  isLast,
  onNext,
  action,
  children,
  ...scrolling
}: StepFrameProps): ReactElement {
  const { t } = useTranslation();
  const title = useTargetTitle(session.target);
  const skill = useSkillInfo()(step.skillId);
  const { form, position, steps, isReplay } = session;
  const { result } = step;
  const isCore = item.type !== 'question';
  return (
    <Screen
      {...scrolling}
      gap="lg"
      bar={progressBar(session)}
      footer={
        result ? (
          <Button label={t(isLast ? 'player.finish' : 'player.continue')} onPress={onNext} />
        ) : (
          action
        )
      }
    >
      <Stack gap="sm">
        <Row gap="sm" wrap>
          <Badge
            {...ITEM_EMBLEMS[item.type]}
            label={isCore ? t(`common.itemTypes.${item.type}`) : skill.name}
          />
          <Text variant="caption" tone="muted" testID="step-count">
            {t('player.stepOf', { number: position + 1, count: steps.length })}
          </Text>
        </Row>
        <Text variant="headline" level={1}>
          {title}
        </Text>
        {isReplay && (
          <Text variant="small" tone="muted">
            {t('player.replay')}
          </Text>
        )}
      </Stack>
      <Text testID="prompt">{item.prompt}</Text>
      {form === 'harder' && 'harder' in item && (
        <Notice
          tone="warning"
          icon={TriangleAlertIcon}
          title={t('player.complication')}
          text={item.harder.complication}
        />
      )}
      {form === 'easier' && isCore && (
        <Notice icon={LightbulbIcon} title={t('player.hint')} text={item.easier.hint} />
      )}
      {result?.answer === null && (
        <Notice text={t('player.answeredBefore', { score: percent(result.score) })} />
      )}
      {children}
      {result && isCore && (
        <Explanation explanation={item.explanation} steps={explanationStepsFor(form)} />
      )}
    </Screen>
  );
}
