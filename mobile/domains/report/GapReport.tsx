import { type Level, LEVELS, type SkillId } from '@career/rules/content/skill';
import { gapsByPriority, pointsAtStake, seniorityToConsider } from '@career/rules/report/gaps';
import type { Report } from '@career/rules/report/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTiles } from '@/components/CountTiles';
import { TargetIcon, TrendingUpIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { shortDate } from '@/core/format';
import { useSkillInfo } from '../content/hooks';
import { ScoreRing } from '../shell/ScoreRing';
import { LEVEL_EMBLEMS } from './LevelBadge';
import { SkillFinding } from './SkillFinding';

interface GapReportProps {
  report: Report;
  /** Only before a plan is built from it. */
  onCorrect?: (skillId: SkillId, level: Level) => void;
}

export function GapReport({ report, onCorrect }: GapReportProps): ReactElement {
  const { t } = useTranslation();
  const infoOf = useSkillInfo();
  const { role, skills } = report;
  const [topGap] = gapsByPriority(skills);
  const nextSeniority = seniorityToConsider(report);
  const groups = LEVELS.map((level) => ({
    level,
    members: skills.filter((skill) => skill.level === level),
  }));
  return (
    <>
      <Stack gap="lg">
        <ScoreRing score={report.fitScore} caption={t('report.fit')} testID="fit-score" />
        <Stack gap="xxs">
          <Text variant="heading" align="center">
            {t('report.role', {
              title: role.title,
              seniority: t(`common.seniorities.${role.seniority}`),
            })}
          </Text>
          <Text variant="small" tone="muted" align="center">
            {role.catalogRoleId
              ? t('report.profile', { profile: role.profileTitle })
              : t('report.generalProfile')}
          </Text>
        </Stack>
        <Notice
          icon={TargetIcon}
          text={
            topGap
              ? t('report.advice', {
                  skill: infoOf(topGap.skillId).name,
                  points: pointsAtStake(topGap, skills).toFixed(1),
                })
              : t('report.noGaps')
          }
        />
        {nextSeniority && (
          <Notice
            tone="success"
            icon={TrendingUpIcon}
            text={t('report.nextSeniority', {
              seniority: t(`common.seniorities.${nextSeniority}`),
            })}
          />
        )}
        {report.modelFailed && <Notice tone="warning" text={t('report.modelFailed')} />}
        <CountTiles
          counts={groups.map(({ level, members }) => ({
            ...LEVEL_EMBLEMS[level],
            label: t(`common.levels.${level}`),
            value: members.length,
          }))}
        />
        {onCorrect && (
          <Text variant="small" tone="muted">
            {t('report.correctHint')}
          </Text>
        )}
      </Stack>
      {groups
        .filter(({ members }) => members.length > 0)
        .map(({ level, members }) => (
          <Section key={level} title={t(`common.levels.${level}`)}>
            {members.every((skill) => skill.source === 'resume') && (
              <Text variant="small" tone="muted">
                {t(`report.groups.${level}`)}
              </Text>
            )}
            {members.map((skill) => (
              <SkillFinding
                key={skill.skillId}
                skill={skill}
                pointsAtStake={pointsAtStake(skill, skills)}
                onCorrect={onCorrect && ((corrected) => onCorrect(skill.skillId, corrected))}
              />
            ))}
          </Section>
        ))}
      <Text variant="caption" tone="muted">
        {t('report.readBy', {
          coach: t(`common.coaches.${report.coach}`),
          version: report.version,
          date: shortDate(report.date),
        })}
      </Text>
    </>
  );
}
