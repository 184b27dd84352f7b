import type { Level } from '@career/rules/content/skill';
import { importanceOf } from '@career/rules/report/gaps';
import type { AssessedSkill } from '@career/rules/report/report';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { SKILL_GROUP_EMBLEMS } from '@/components/topic-icons';
import { useSkillInfo } from '../content/hooks';
import { Evidence } from './Evidence';
import { LevelChoice } from './LevelChoice';

interface SkillFindingProps {
  skill: AssessedSkill;
  pointsAtStake: number;
  onCorrect?: (level: Level) => void;
}

export function SkillFinding({ skill, pointsAtStake, onCorrect }: SkillFindingProps): ReactElement {
  const { t } = useTranslation();
  const info = useSkillInfo()(skill.skillId);
  const [isCorrecting, setCorrecting] = useState(false);
  const points = pointsAtStake.toFixed(1);
  return (
    <Card testID={`finding-${skill.skillId}`}>
      <ListRow
        {...SKILL_GROUP_EMBLEMS[info.group]}
        title={info.name}
        subtitle={t(`report.importance.${importanceOf(skill.weight)}`)}
        trailing={
          pointsAtStake > 0 && (
            <Text
              variant="label"
              tone="accent"
              accessibilityLabel={t('report.pointsLabel', { points })}
            >
              {t('report.points', { points })}
            </Text>
          )
        }
      />
      <Evidence skill={skill} />
      {onCorrect && isCorrecting && (
        <LevelChoice namesLevels skill={info} value={skill.level} onChange={onCorrect} />
      )}
      {onCorrect && (
        <Row>
          <TextLink
            label={t(isCorrecting ? 'common.cancel' : 'report.correct')}
            onPress={() => setCorrecting(!isCorrecting)}
          />
        </Row>
      )}
    </Card>
  );
}
