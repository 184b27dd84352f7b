import { dateOfDay, lessonsOfWeek } from '@career/rules/plan/calendar';
import { type Weekday, WEEKDAYS } from '@career/rules/time/date';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FilterPills } from '@/components/FilterPills';
import { CalendarDaysIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { longDate } from '@/core/format';
import { useLessonListing } from '../content/hooks';
import { useNow, usePlannedLearner, useRecord } from '../learner/hooks';
import { MinutesSlider } from '../onboarding/MinutesSlider';

function PlanChanged({ sentences }: { sentences: (string | undefined)[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      urgent
      icon={CalendarDaysIcon}
      text={[...sentences, t('settings.untouched')].filter(Boolean).join(' ')}
      action={{ label: t('settings.seePlan'), onPress: () => router.dismissTo('/plan') }}
    />
  );
}

export function RestDaySetting(): ReactElement {
  const { t } = useTranslation();
  const record = useRecord();
  const { plan, restChoices } = usePlannedLearner();
  const { date } = useNow();
  const [hasChanged, setChanged] = useState(false);
  const choice = restChoices.at(-1);
  const isWaiting = choice !== undefined && choice.from > date;
  const restingWeeks = plan.weeks.filter(({ week, days }) =>
    days.some(({ day, kind }) => kind === 'rest' && dateOfDay(plan, week, day) >= date),
  );
  const since = choice && {
    date: longDate(choice.from),
    weekday: choice.weekday ? t(`common.weekdays.${choice.weekday}`) : '',
  };
  const choose = (value: Weekday | 'none'): void => {
    record({ type: 'rest_day_chosen', weekday: value === 'none' ? null : value });
    setChanged(true);
  };
  return (
    <Card>
      <Stack gap="xxs">
        <Text variant="label">{t('settings.restDay')}</Text>
        <Text variant="small" tone="muted">
          {t('settings.restDayText')}
        </Text>
      </Stack>
      <FilterPills
        label={t('settings.restDay')}
        options={[
          { value: 'none', label: t('settings.noRestDay') },
          ...WEEKDAYS.map((value) => ({ value, label: t(`common.weekdays.${value}`) })),
        ]}
        value={choice?.weekday ?? 'none'}
        onChange={choose}
      />
      {(hasChanged || isWaiting) && (
        <PlanChanged
          sentences={[
            since &&
              (since.weekday ? t('settings.restFrom', since) : t('settings.restNoneFrom', since)),
            t('settings.restWeeks', { count: restingWeeks.length }),
          ]}
        />
      )}
    </Card>
  );
}

export function MinutesSetting(): ReactElement {
  const { t } = useTranslation();
  const record = useRecord();
  const learner = usePlannedLearner();
  const listingOf = useLessonListing();
  const [picked, setPicked] = useState<number | null>(null);
  const ahead = learner.plan.weeks.flatMap(lessonsOfWeek).filter((id) => !learner.lessons[id]);
  const average = Math.round(
    ahead.reduce((sum, id) => sum + listingOf(id).minutes, 0) / ahead.length,
  );
  return (
    <Card>
      <MinutesSlider value={picked ?? learner.dailyMinutes} onChange={setPicked} />
      {picked !== null && picked !== learner.dailyMinutes && (
        <Button
          label={t('settings.saveMinutes', { count: picked })}
          onPress={() => record({ type: 'minutes_chosen', dailyMinutes: picked })}
        />
      )}
      {picked === learner.dailyMinutes && ahead.length > 0 && (
        <PlanChanged sentences={[t('settings.minutesSaved', { count: average })]} />
      )}
    </Card>
  );
}
