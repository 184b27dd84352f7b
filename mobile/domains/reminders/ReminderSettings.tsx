import { type QuietHours, reminderHours } from '@career/rules/reminders/plan';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card } from '@/components/Card';
import { BellOffIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { StepperSlider } from '@/components/StepperSlider';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useLearner } from '../learner/hooks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { reminders } from './device-reminders';
import { remindersSlice } from './model';
import { turnRemindersOn } from './repository';

const { chosen, quietHoursChosen } = remindersSlice.actions;

const clockTime = (hour: number): string => format(new Date(2001, 0, 1, hour), 'p');

function QuietHour({ end, label }: { end: keyof QuietHours; label: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hour = useAppSelector((state) => state.reminders.quiet[end]);
  return (
    <StepperSlider
      label={label}
      value={hour}
      valueText={clockTime(hour)}
      min={0}
      max={23}
      onChange={(value) => dispatch(quietHoursChosen({ [end]: value }))}
      decreaseLabel={t('reminders.earlier', { label })}
      increaseLabel={t('reminders.later', { label })}
    />
  );
}

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { choice, quiet, problem } = useAppSelector((state) => state.reminders);
  const times = reminderHours(useLearner().activityHours, quiet)
    .map(clockTime)
    .join(t('reminders.timesJoin'));
  const isOn = choice === 'on';
  return (
    <Section title={t('reminders.title')}>
      {isOn && problem === 'denied' && (
        <Notice
          urgent
          tone="warning"
          icon={BellOffIcon}
          title={t('reminders.deniedTitle')}
          text={t('reminders.deniedText')}
          action={{
            label: t('reminders.openSettings'),
            onPress: () => void Linking.openSettings(),
          }}
        />
      )}
      {isOn && problem === 'failed' && <Notice tone="danger" text={t('reminders.failed')} />}
      <Card>
        <SwitchRow
          label={t('reminders.toggle')}
          description={t('reminders.toggleText')}
          checked={isOn}
          onChange={(checked) => void dispatch(checked ? turnRemindersOn() : chosen('off'))}
        />
        {isOn && (
          <>
            <Text variant="small">
              {times ? t('reminders.times', { times }) : t('reminders.allQuiet')}
            </Text>
            <QuietHour end="from" label={t('reminders.quietFrom')} />
            <QuietHour end="until" label={t('reminders.quietUntil')} />
          </>
        )}
        {!reminders.delivers && (
          <Text variant="small" tone="muted">
            {t('reminders.phoneOnly')}
          </Text>
        )}
      </Card>
    </Section>
  );
}
