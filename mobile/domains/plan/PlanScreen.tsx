import { planToday } from '@career/rules/learner/state';
import { reassessmentOpensOn, weekOn } from '@career/rules/plan/calendar';
import { PLAN_WEEKS, type PlanWeek } from '@career/rules/plan/model';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { LIST_PADDING, Screen } from '@/components/Screen';
import { shortDate } from '@/core/format';
import { space } from '@/tokens/measures';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { PlanEnded } from './PlanEnded';
import { PlanFooter } from './PlanFooter';
import { WeekCard } from './WeekCard';
import { WeekStrip } from './WeekStrip';

function WeekList({ weeks, current }: { weeks: PlanWeek[]; current: number }): ReactElement {
  const hasEnded = current > PLAN_WEEKS;
  const list = useRef<FlashListRef<PlanWeek>>(null);
  const [view, setView] = useState({ open: hasEnded ? null : current, wasAsked: false });
  const { open } = view;
  // Closing one week moves the others, so the list scrolls once the new one has been laid out.
  useEffect(() => {
    if (view.wasAsked && view.open)
      void list.current?.scrollToIndex({ index: view.open - 1, animated: false });
  }, [view]);
  return (
    <>
      <WeekStrip
        weeks={weeks}
        current={current}
        open={open}
        onSelect={(week) => setView({ open: week, wasAsked: true })}
      />
      <FlashList
        ref={list}
        data={weeks}
        extraData={open}
        keyExtractor={({ week }) => String(week)}
        initialScrollIndex={hasEnded || current === 1 ? undefined : current - 1}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...LIST_PADDING, paddingTop: 0 }}
        ListHeaderComponent={
          hasEnded ? (
            <View style={{ paddingTop: space.md }}>
              <PlanEnded />
            </View>
          ) : null
        }
        ListFooterComponent={<PlanFooter />}
        renderItem={({ item }) => (
          <View style={{ paddingTop: space.md }}>
            <WeekCard
              week={item}
              isCurrent={item.week === current}
              isOpen={item.week === open}
              onToggle={() =>
                setView({ open: item.week === open ? null : item.week, wasAsked: true })
              }
            />
          </View>
        )}
      />
    </>
  );
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const { plan } = learner;
  const today = planToday(learner, useNow().date);
  const current = weekOn(plan, today);
  const hasEnded = current > PLAN_WEEKS;
  const opensOn = reassessmentOpensOn(plan);
  return (
    <Screen
      inTabs
      scroll={false}
      title={t('plan.title')}
      subtitle={t(hasEnded ? 'plan.subtitleEnded' : 'plan.subtitle', {
        week: current,
      })}
      trailing={
        !hasEnded && (
          <Button
            compact
            variant="secondary"
            label={
              today >= opensOn
                ? t('plan.reassess')
                : t('plan.reassessFrom', { date: shortDate(opensOn) })
            }
            onPress={() => router.navigate('/reassess')}
          />
        )
      }
    >
      {/* A new plan or a new week opens the list afresh, on the current week. */}
      <WeekList key={`${plan.id}:${current}`} weeks={plan.weeks} current={current} />
    </Screen>
  );
}
