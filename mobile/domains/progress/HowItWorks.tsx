import { totalWeight } from '@career/rules/report/report';
import { pointsForRightAnswers } from '@career/rules/score/next-step';
import { nextRecall, recallOf } from '@career/rules/score/recall';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '@/components/Disclosure';
import { InfoIcon } from '@/components/icons';
import { Text } from '@/components/Text';
import { percent } from '@/core/format';
import { useSkillInfo } from '../content/hooks';
import { usePlannedLearner } from '../learner/hooks';

export function HowItWorks(): ReactElement | null {
  const { t } = useTranslation();
  const learner = usePlannedLearner();
  const infoOf = useSkillInfo();
  const { skills, role } = learner.report;
  const [heaviest] = skills;
  if (!heaviest) return null;
  // A skill at either end would show the step in one direction only.
  const { skillId } =
    skills.find((skill) => recallOf(learner, skill.skillId) % 1 !== 0) ?? heaviest;
  const recall = recallOf(learner, skillId);
  const paragraphs = [
    t('progress.how.weights', {
      count: skills.length,
      role: role.title,
      skill: infoOf(heaviest.skillId).name,
      share: percent(heaviest.weight / totalWeight(skills)),
    }),
    t('progress.how.start', { start: learner.plan.startScore }),
    t('progress.how.step', {
      skill: infoOf(skillId).name,
      recall: percent(recall),
      up: percent(nextRecall(recall, 1)),
      down: percent(nextRecall(recall, 0)),
      points: pointsForRightAnswers(learner, skillId, 1).toFixed(1),
    }),
    t('progress.how.counts'),
  ];
  return (
    <Disclosure icon={InfoIcon} tone="neutral" title={t('progress.how.title')}>
      {paragraphs.map((text) => (
        <Text key={text} variant="small">
          {text}
        </Text>
      ))}
    </Disclosure>
  );
}
