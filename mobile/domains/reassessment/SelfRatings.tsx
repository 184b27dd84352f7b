import type { Ratings } from '@career/rules/report/assess';
import type { AssessedSkill } from '@career/rules/report/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSkillInfo } from '../content/hooks';
import { LevelChoice } from '../report/LevelChoice';

interface SelfRatingsProps {
  skills: AssessedSkill[];
  ratings: Ratings;
  onChange(ratings: Ratings): void;
}

export function SelfRatings({ skills, ratings, onChange }: SelfRatingsProps): ReactElement {
  const { t } = useTranslation();
  const infoOf = useSkillInfo();
  return (
    <Stack gap="xxl">
      {skills.map(({ skillId }, index) => {
        const info = infoOf(skillId);
        return (
          <Stack key={skillId}>
            <Stack gap="xxs">
              <Text variant="tag" tone="accent">
                {t('report.reassess.questionOf', {
                  number: index + 1,
                  count: skills.length,
                  skill: info.name,
                })}
              </Text>
              <Text variant="heading">{info.selfRating.question}</Text>
            </Stack>
            <LevelChoice
              skill={info}
              value={ratings[skillId]}
              onChange={(level) => onChange({ ...ratings, [skillId]: level })}
            />
          </Stack>
        );
      })}
    </Stack>
  );
}
