import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Glyph } from '@/components/Glyph';
import { CircleCheckIcon, CircleXIcon } from '@/components/icons';
import { Meter } from '@/components/Meter';
import { Notice } from '@/components/Notice';
import { Quote } from '@/components/Quote';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/use-announcement';
import { percent } from '@/core/format';
import type { Result } from './model';

const GOOD_FROM = 0.6;

export function CoachFeedback({ feedback, by }: NonNullable<Result['grading']>): ReactElement {
  const { t } = useTranslation();
  const { score, criteria, problem, modelAnswer } = feedback;
  const tone = score >= GOOD_FROM ? 'success' : 'warning';
  const label = t('player.feedback.scoreLabel', { score: percent(score) });
  useAnnouncement(label);
  return (
    <Card gap="lg" testID="coach-feedback">
      <Stack gap="sm">
        <Row justify="space-between">
          <Text variant="heading">{t('player.feedback.score')}</Text>
          <Text variant="headline" level={0} tone={tone}>
            {percent(score)}
          </Text>
        </Row>
        <Meter value={score} label={label} tone={tone} />
      </Stack>
      {problem && <Notice tone="warning" text={t(`player.feedback.problems.${problem}`)} />}
      {criteria.map(({ id, label: criterion, met, quote, tip }) => (
        <Row key={id} align="flex-start">
          <Glyph icon={met ? CircleCheckIcon : CircleXIcon} tone={met ? 'success' : 'danger'} />
          <Stack gap="xs" grow>
            <Text variant="label">{`${t(met ? 'player.feedback.met' : 'player.feedback.missed')}: ${criterion}`}</Text>
            {quote && (
              <Text variant="small" tone="muted">
                {t('player.feedback.youWrote', { quote })}
              </Text>
            )}
            {!met && <Text variant="small">{tip}</Text>}
          </Stack>
        </Row>
      ))}
      <Text variant="caption" tone="muted">
        {by === 'rubricOnly'
          ? t('player.feedback.rubricOnly')
          : t('player.feedback.by', { coach: t(`common.coaches.${by}`) })}
      </Text>
      <Quote
        tone="success"
        text={modelAnswer.replace(/\n/g, '\n\n')}
        caption={t('player.feedback.modelAnswer')}
      />
    </Card>
  );
}
