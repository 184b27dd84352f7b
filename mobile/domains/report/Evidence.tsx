import type { AssessedSkill } from '@career/rules/report/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Quote } from '@/components/Quote';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { unwrapped } from '@/core/format';
import { useSkillInfo } from '../content/hooks';

/** What a level rests on: the résumé's words, a rating, or for a Missing skill what would show it. */
export function Evidence({ skill }: { skill: AssessedSkill }): ReactElement {
  const { t } = useTranslation();
  const info = useSkillInfo()(skill.skillId);
  return (
    <Stack gap="sm">
      {skill.source !== 'resume' && (
        <Row>
          <Badge tone="accent" label={t(`report.sources.${skill.source}`)} />
        </Row>
      )}
      {skill.evidence && (
        <Quote text={unwrapped(skill.evidence)} caption={t('report.fromResume')} />
      )}
      {skill.level === 'missing' && (
        <Text variant="small" tone="muted">
          <Text variant="label">{t('report.wouldShow')}: </Text>
          {info.whatWouldShowIt}
        </Text>
      )}
    </Stack>
  );
}
