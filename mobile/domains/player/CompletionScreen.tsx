import { BOSS_PASS_MARK } from '@career/rules/plan/boss';
import { readStreak } from '@career/rules/streak/streak';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CountTiles } from '@/components/CountTiles';
import {
  AwardIcon,
  CircleCheckIcon,
  FlameIcon,
  RefreshCwIcon,
  StarIcon,
  TrophyIcon,
} from '@/components/icons';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { signed } from '@/core/format';
import { goBack } from '@/core/navigation';
import { space } from '@/tokens/measures';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { ScoreChangeCard } from '../progress/ScoreChangeCard';
import { useTargetTitle } from './hooks';
import type { Outcome } from './repository';
import { WhatIsNext } from './WhatIsNext';

export function CompletionScreen({
  outcome,
  onRestart,
}: {
  outcome: Outcome;
  onRestart(): void;
}): ReactElement {
  const { t } = useTranslation();
  const streak = readStreak(usePlannedLearner(), useNow().date);
  const { target, steps, isReplay } = outcome.session;
  const title = useTargetTitle(target);
  const tally = {
    right: steps.filter((step) => step.result?.score === 1).length,
    count: steps.length,
    mark: BOSS_PASS_MARK,
  };
  const hasFailed = target.kind === 'boss' && tally.right < BOSS_PASS_MARK;
  const heading = target.kind !== 'boss' ? target.kind : hasFailed ? 'bossFailed' : 'bossPassed';
  const isQuiz = target.kind === 'boss' || target.kind === 'practice';
  return (
    <Screen
      footer={
        <>
          {hasFailed && (
            <Button variant="secondary" label={t('player.done.retryBoss')} onPress={onRestart} />
          )}
          <Button label={t('player.done.close')} onPress={() => goBack()} />
        </>
      }
    >
      <Stack align="center" gap="sm" style={{ paddingTop: space.xl }}>
        <IconTile
          size="large"
          tone={hasFailed ? 'warning' : 'success'}
          icon={hasFailed ? RefreshCwIcon : target.kind === 'boss' ? TrophyIcon : CircleCheckIcon}
        />
        <Text variant="title" align="center">
          {t(`player.done.${heading}`)}
        </Text>
        <Text tone="muted" align="center">
          {isQuiz ? t(hasFailed ? 'player.done.passMark' : 'player.done.rightOf', tally) : title}
        </Text>
      </Stack>
      <Stack>
        <CountTiles
          counts={[
            {
              icon: StarIcon,
              tone: 'violet',
              label: t('player.done.xp'),
              value: signed(outcome.xp),
            },
            {
              icon: FlameIcon,
              tone: 'warning',
              label: t('player.done.streak'),
              value: streak.current,
            },
          ]}
        />
        <ScoreChangeCard change={outcome.change} counted={outcome.counted} isReplay={isReplay} />
        {outcome.achievements.map((code) => (
          <Notice
            key={code}
            tone="violet"
            icon={AwardIcon}
            title={t('player.done.achievement', {
              title: t(`progress.achievements.${code}.title`),
            })}
            text={t(`progress.achievements.${code}.text`)}
          />
        ))}
      </Stack>
      <WhatIsNext after={target} />
    </Screen>
  );
}
