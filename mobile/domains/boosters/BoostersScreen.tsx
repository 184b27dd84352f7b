import { BOOSTER_CATEGORIES, type BoosterCategory } from '@career/rules/content/booster';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterPills } from '@/components/FilterPills';
import { ZapIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { Placeholder } from '@/components/Placeholder';
import { LIST_PADDING, Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { Stack } from '@/components/Stack';
import { space } from '@/tokens/measures';
import { useBoosters } from '../content/hooks';
import { useLearner, useNow, useTier } from '../learner/hooks';
import { Awaited } from '../shell/Awaited';
import { BoosterCard } from './BoosterCard';

export function BoostersScreen(): ReactElement {
  const { t } = useTranslation();
  const { boosters, ...fetching } = useBoosters();
  const { date } = useNow();
  const isUsed = Boolean(useLearner().days[date]?.boosters.length);
  const isFree = useTier() === 'free';
  const [category, setCategory] = useState<BoosterCategory | 'all'>('all');
  const shown = boosters
    .filter((booster) => category === 'all' || booster.category === category)
    .sort((a, b) => b.publishedAt.localeCompare(a.publishedAt));
  const options = BOOSTER_CATEGORIES.map((value) => ({
    value,
    label: t(`boosters.categories.${value}`),
  }));
  return (
    <Screen inTabs scroll={false}>
      <FlashList
        data={shown}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={
          <Stack>
            <ScreenTitle title={t('boosters.title')} subtitle={t('boosters.subtitle')} />
            <FilterPills
              scroll
              label={t('boosters.filter')}
              options={[{ value: 'all', label: t('boosters.all') }, ...options]}
              value={category}
              onChange={setCategory}
            />
            {isFree && (
              <Notice
                tone={isUsed ? 'neutral' : 'accent'}
                icon={ZapIcon}
                text={t(isUsed ? 'boosters.used' : 'boosters.allowance')}
              />
            )}
            {boosters.length === 0 && (fetching.isLoading || fetching.error) && (
              <Awaited {...fetching} />
            )}
          </Stack>
        }
        ListEmptyComponent={
          fetching.isLoading || fetching.error ? null : (
            <Placeholder
              icon={ZapIcon}
              title={t('boosters.emptyTitle')}
              text={t('boosters.emptyText')}
            />
          )
        }
        renderItem={({ item }) => (
          <View style={{ paddingTop: space.md }}>
            <BoosterCard booster={item} />
          </View>
        )}
      />
    </Screen>
  );
}
