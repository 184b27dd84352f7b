import { LEVELS } from '@career/rules/content/skill';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Quote } from '@/components/Quote';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SKILL_GROUP_EMBLEMS } from '@/components/topic-icons';
import { unwrapped } from '@/core/format';
import { useSkillInfo } from '../content/hooks';
import { LevelBadge } from '../report/LevelBadge';
import { backBar } from '../shell/back-bar';
import { useAppSelector } from '../store/hooks';
import { OnboardingSteps } from './OnboardingSteps';

export function SkillsFoundScreen(): ReactElement | null {
  const { t } = useTranslation();
  const infoOf = useSkillInfo();
  const found = useAppSelector((state) => state.draft.found);
  if (!found) return <Redirect href="/onboarding" />;
  const shown = found
    .filter((skill) => skill.level !== 'missing')
    .sort((a, b) => LEVELS.indexOf(b.level) - LEVELS.indexOf(a.level));
  return (
    <Screen
      bar={{ ...backBar('/onboarding'), title: t('onboarding.resumeBar') }}
      footer={
        <Button label={t('common.next')} onPress={() => router.navigate('/onboarding/role')} />
      }
    >
      <OnboardingSteps
        step="resume"
        title={t('onboarding.found', { count: shown.length })}
        text={t(shown.length > 0 ? 'onboarding.foundText' : 'onboarding.foundNothingText')}
      />
      {shown.length > 0 && (
        <RowGroup>
          {shown.map(({ skillId, level, evidence }) => (
            <ListRow
              key={skillId}
              {...SKILL_GROUP_EMBLEMS[infoOf(skillId).group]}
              title={infoOf(skillId).name}
              trailing={<LevelBadge level={level} />}
            >
              {evidence && <Quote text={unwrapped(evidence)} />}
            </ListRow>
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
