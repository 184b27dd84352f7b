import { bestNextStep, type NextStep } from '@career/rules/score/next-step';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Glyph } from '@/components/Glyph';
import { ChevronRightIcon, TargetIcon } from '@/components/icons';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { play } from '@/core/navigation';
import { useBoosters, useSkillInfo } from '../content/hooks';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { useTargetTitle } from '../player/hooks';

function StepCard({ step }: { step: NextStep }): ReactElement {
  const { t } = useTranslation();
  const title = useTargetTitle(step.target);
  const skill = useSkillInfo()(step.skillId).name;
  const facts = { count: step.attempts, title, points: step.points.toFixed(1) };
  return (
    <Card tone="accent" testID="best-next-step" onPress={() => play(step.target)}>
      <Row>
        <IconTile icon={TargetIcon} solid />
        <Stack gap="xxs" grow>
          <Text variant="label">{t('progress.nextTitle', { skill })}</Text>
          <Text variant="small">
            {step.target.kind === 'boss'
              ? t('progress.nextBoss', facts)
              : t('progress.next', facts)}
          </Text>
        </Stack>
        <Glyph icon={ChevronRightIcon} tone="accent" />
      </Row>
    </Card>
  );
}

export function BestNextStep(): ReactElement {
  const { t } = useTranslation();
  const step = bestNextStep(usePlannedLearner(), useNow(), useBoosters().boosters);
  return step ? (
    <StepCard step={step} />
  ) : (
    <Notice tone="neutral" icon={TargetIcon} text={t('progress.noNext')} />
  );
}
