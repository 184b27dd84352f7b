import { finishedLessonIds } from '@career/rules/learner/state';
import { DAYS_PER_WEEK } from '@career/rules/plan/model';
import { scoreOn } from '@career/rules/score/history';
import { overallScore } from '@career/rules/score/recall';
import { readStreak } from '@career/rules/streak/streak';
import { addDays } from '@career/rules/time/date';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTiles } from '@/components/CountTiles';
import { BookOpenIcon, FlameIcon, StarIcon, TrophyIcon } from '@/components/icons';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { ScoreRing } from '../shell/ScoreRing';
import { BestNextStep } from './BestNextStep';
import { ChangeBadge } from './ChangeBadge';
import { HowItWorks } from './HowItWorks';
import { RecallBars } from './RecallBars';
import { RecapList } from './RecapList';
import { Rewards } from './Rewards';
import { ScoreHistory } from './ScoreHistory';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const { date } = useNow();
  const { plan, totals, xp } = learner;
  const score = overallScore(learner);
  const weekAgo = addDays(date, -DAYS_PER_WEEK);
  return (
    <Screen inTabs title={t('progress.title')} subtitle={t('progress.subtitle')}>
      <Stack gap="lg">
        <ScoreRing score={score} caption={t('progress.score')} testID="overall-score" />
        <Row gap="sm" justify="center" wrap>
          <ChangeBadge change={score - plan.startScore} note={t('progress.sinceStart')} />
          {weekAgo >= plan.startDate && (
            <ChangeBadge
              change={score - scoreOn(plan, weekAgo)}
              note={t('progress.sinceLastWeek')}
            />
          )}
        </Row>
        <BestNextStep />
        <CountTiles
          counts={[
            {
              icon: BookOpenIcon,
              tone: 'accent',
              label: t('progress.tiles.lessons'),
              value: finishedLessonIds(learner).length,
            },
            {
              icon: TrophyIcon,
              tone: 'success',
              label: t('progress.tiles.bosses'),
              value: totals.bossesPassed,
            },
            {
              icon: FlameIcon,
              tone: 'warning',
              label: t('progress.tiles.best'),
              value: readStreak(learner, date).best,
            },
            { icon: StarIcon, tone: 'violet', label: t('progress.tiles.xp'), value: xp.total },
          ]}
        />
      </Stack>
      <ScoreHistory />
      <RecallBars />
      <RecapList />
      <Stack>
        <Rewards />
        <HowItWorks />
      </Stack>
    </Screen>
  );
}
