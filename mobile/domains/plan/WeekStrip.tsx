import type { PlanWeek } from '@career/rules/plan/model';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { corner, size, space, stroke } from '@/tokens/measures';
import { themedStyles } from '@/tokens/theme';

/** Weeks that stay in view to the left of the current one. */
const WEEKS_BEFORE = 2;

interface WeekStripProps {
  weeks: PlanWeek[];
  current: number;
  open: number | null;
  onSelect(week: number): void;
}

export function WeekStrip({ weeks, current, open, onSelect }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const showCurrent = (width: number): void =>
    strip.current?.scrollTo({
      x: Math.max(0, ((current - 1 - WEEKS_BEFORE) * width) / weeks.length),
      animated: false,
    });
  return (
    <View style={styles.edge}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        onContentSizeChange={showCurrent}
      >
        {weeks.map(({ week }) => (
          <Touch
            key={week}
            aria-label={t('common.week', { week })}
            aria-expanded={week === open}
            style={styles.week}
            onPress={() => onSelect(week)}
          >
            <View
              style={[
                styles.disc,
                week === current && styles.current,
                week === open && styles.open,
              ]}
            >
              <Text
                variant="strong"
                tone={week === open ? 'onStrong' : week < current ? 'muted' : 'ink'}
              >
                {week}
              </Text>
            </View>
            <Text
              variant={week === current ? 'tag' : 'caption'}
              tone={week === current ? 'accent' : 'muted'}
            >
              {t(week === current ? 'plan.now' : 'plan.weekShort')}
            </Text>
          </Touch>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  edge: { borderBottomWidth: stroke.hairline, borderBottomColor: theme.hairline },
  strip: { flexGrow: 1, justifyContent: 'space-between', gap: space.xs, padding: space.md },
  week: { alignItems: 'center', gap: space.xxs },
  disc: {
    minWidth: size.pill,
    minHeight: size.pill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  current: { backgroundColor: theme.tones.accent.soft },
  open: { backgroundColor: theme.tones.accent.strong },
}));
