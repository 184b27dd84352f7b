import type { Refusal } from '@career/rules/access/access';
import { skillOfLesson } from '@career/rules/content/ids';
import { isLessonFinished } from '@career/rules/learner/state';
import { lessonsOfWeek, weekOfLesson } from '@career/rules/plan/calendar';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CrownIcon, LockIcon } from '@/components/icons';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { type Playable, playerHref } from '@/core/navigation';
import { corner, space } from '@/tokens/measures';
import { useTheme } from '@/tokens/theme';
import { useBoosters, useLessonListing, useSkillInfo } from '../content/hooks';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { lockReason } from './lock-reason';

const SKILLS_NAMED = 2;

export interface Lock {
  target: Playable;
  refusal: Refusal;
}

/** What the learner tapped, why it is locked, and what Pro opens in their own plan. */
export function PaywallPitch({ lock }: { lock: Lock | null }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const learner = usePlannedLearner();
  const { date } = useNow();
  const listingOf = useLessonListing();
  const infoOf = useSkillInfo();
  const { boosters } = useBoosters();

  const target = lock?.target;
  const lessonId = target?.kind === 'lesson' ? target.lessonId : null;
  const booster = boosters.find(({ id }) => target?.kind === 'booster' && id === target.boosterId);
  const title = lessonId ? listingOf(lessonId).title : booster?.title;
  const left = learner.plan.weeks
    .flatMap(lessonsOfWeek)
    .filter((id) => !isLessonFinished(learner, id));
  const skills = [...new Set(left.map(skillOfLesson))]
    .slice(0, SKILLS_NAMED)
    .map((id) => infoOf(id).name);
  const claim = learner.plan.claims[weekOfLesson(learner.plan, lessonId ?? '')?.week ?? 0];
  const unfinishedClaim = claim !== lessonId && claim && left.includes(claim) ? claim : null;
  return (
    <Stack>
      <LinearGradient
        colors={[tones.accent.soft, tones.violet.soft]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.hero}
      >
        <IconTile icon={CrownIcon} solid />
        <Text variant="headline">
          {title ? t('billing.headlineFor', { title }) : t('billing.headline')}
        </Text>
        <Text>
          {t('billing.opens', { count: left.length, skills: skills.join(t('billing.and')) })}
        </Text>
      </LinearGradient>
      {lock && (
        <Notice
          tone="neutral"
          icon={LockIcon}
          text={lockReason(learner, lock.target, lock.refusal, date)}
          action={
            unfinishedClaim
              ? {
                  label: t('billing.toClaimed'),
                  onPress: () =>
                    router.replace(playerHref({ kind: 'lesson', lessonId: unfinishedClaim })),
                }
              : undefined
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm, padding: space.lg, borderRadius: corner.card },
});
