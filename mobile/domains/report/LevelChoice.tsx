import { type Level, LEVELS, type SkillInfo } from '@career/rules/content/skill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { ChoiceRow } from '@/components/ChoiceRow';

interface LevelChoiceProps {
  skill: SkillInfo;
  value: Level | undefined;
  onChange(level: Level): void;
  /** Left out in a self-rating, where the behaviour should decide and not the label. */
  namesLevels?: boolean;
}

export function LevelChoice({
  skill,
  value,
  onChange,
  namesLevels,
}: LevelChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceGroup label={t('report.levelOf', { skill: skill.name })}>
      {LEVELS.map((level) => {
        const anchor = skill.selfRating.anchors[level];
        return (
          <ChoiceRow
            key={level}
            title={namesLevels ? t(`common.levels.${level}`) : anchor}
            description={namesLevels ? anchor : undefined}
            selected={level === value}
            onPress={() => onChange(level)}
          />
        );
      })}
    </ChoiceGroup>
  );
}
