import { unitOfLesson } from '@career/rules/content/ids';
import { viewDays } from '@career/rules/plan/agenda';
import { dateOfDay, lessonsOfWeek } from '@career/rules/plan/calendar';
import { BOSS_DAY, type PlanWeek } from '@career/rules/plan/model';
import { importanceOf } from '@career/rules/report/gaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Meter } from '@/components/Meter';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SKILL_GROUP_EMBLEMS } from '@/components/topic-icons';
import { dateRange } from '@/core/format';
import { useSkillInfo } from '../content/hooks';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { Evidence } from '../report/Evidence';
import { DayRow } from './DayRow';
import { NextStepButton } from './NextStepButton';

interface WeekCardProps {
  week: PlanWeek;
  isCurrent: boolean;
  isOpen: boolean;
  onToggle(): void;
}

function WhyThisWeek({ week: { basis, kind, pointsAtStake } }: { week: PlanWeek }): ReactElement {
  const { t } = useTranslation();
  const facts = {
    importance: t(`report.importance.${importanceOf(basis.weight)}`),
    weight: basis.weight,
    level: t(`common.levels.${basis.level}`),
    points: pointsAtStake.toFixed(1),
  };
  const reasons = {
    gap: t('plan.whyGap', facts),
    review: t('plan.whyReview', facts),
    extra: t('plan.whyExtra'),
  };
  return (
    <Stack gap="sm">
      <Text variant="small" tone="muted">
        <Text variant="label">{t('plan.whyTitle')}: </Text>
        {reasons[kind]}
      </Text>
      {(basis.evidence !== null || basis.source !== 'resume') && <Evidence skill={basis} />}
    </Stack>
  );
}

export function WeekCard({ week, isCurrent, isOpen, onToggle }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const days = viewDays(learner, week, useNow());
  const info = useSkillInfo()(week.skillId);
  const ownLessons = lessonsOfWeek(week).filter((id) => id.startsWith(week.skillId));
  const unit = unitOfLesson(ownLessons[Math.floor(ownLessons.length / 2)] ?? '');
  const done = days.filter((day) => day.status === 'done').length;
  const count = days.filter((day) => day.kind !== 'rest').length;
  const progress = t('plan.daysDone', { done, count });
  const dates = dateRange(
    dateOfDay(learner.plan, week.week, 1),
    dateOfDay(learner.plan, week.week, BOSS_DAY),
  );
  return (
    <Stack testID={`week-${week.week}`}>
      <Card>
        <ListRow
          {...SKILL_GROUP_EMBLEMS[info.group]}
          title={info.name}
          subtitle={t('plan.weekLine', { week: week.week, dates })}
          expanded={isOpen}
          onPress={onToggle}
        />
        <Text variant="small">{info.outcomes[unit]}</Text>
        <Row gap="xs" wrap>
          {isCurrent && <Badge tone="accent" label={t('plan.thisWeek')} />}
          {week.kind !== 'gap' && <Badge tone="success" label={t(`plan.kinds.${week.kind}`)} />}
          <Badge label={t(`plan.units.${unit}`)} />
          <Stack grow align="flex-end">
            <Text variant="caption" tone="muted">
              {progress}
            </Text>
          </Stack>
        </Row>
        <Meter value={done / count} label={progress} tone={done === count ? 'success' : 'accent'} />
        {isOpen && <WhyThisWeek week={week} />}
        {isCurrent && <NextStepButton />}
      </Card>
      {isOpen && (
        <Stack gap="none">
          {days.map((day) => (
            <DayRow key={day.day} week={week.week} day={day} />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
