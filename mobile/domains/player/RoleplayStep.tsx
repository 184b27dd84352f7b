import { MAX_ROLEPLAY_TURNS } from '@career/rules/content/item';
import type { PlayableRoleplay } from '@career/rules/content/playable';
import { Fragment, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EyeIcon, SendIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/use-announcement';
import { corner, space } from '@/tokens/measures';
import { FailureNotice } from '../shell/FailureNotice';
import { useAppSelector, useTask } from '../store/hooks';
import { sendTurn } from './coach';
import { CoachFeedback } from './CoachFeedback';
import { StepFrame, type StepProps } from './StepFrame';
import { useWrittenAnswer } from './use-written-answer';

function Bubble({
  speaker,
  text,
  isOwn,
}: {
  speaker: string;
  text: string;
  isOwn?: boolean;
}): ReactElement {
  return (
    <Card
      gap="xxs"
      tone={isOwn ? 'accent' : 'neutral'}
      style={[styles.bubble, isOwn ? styles.own : styles.theirs]}
    >
      <Text variant="tag" tone={isOwn ? 'accent' : 'violet'}>
        {speaker}
      </Text>
      <Text>{text}</Text>
    </Card>
  );
}

export function RoleplayStep(props: StepProps<PlayableRoleplay>): ReactElement {
  const { t } = useTranslation();
  const { session, step, item } = props;
  const { name, role, motive } = item.counterpart;
  const coach = useAppSelector((state) => state.ledger.server?.coach ?? 'built-in');
  const scroller = useRef<ScrollView>(null);
  const sending = useTask(sendTurn);
  const { field, submit } = useWrittenAnswer({
    session,
    step,
    label: t('player.yourReply', { name }),
    hint: t('player.turnOf', { turn: step.turns.length + 1, max: MAX_ROLEPLAY_TURNS }),
    minWords: 1,
    isSending: sending.isPending,
    onSubmit: (text) => sending.mutate({ session, step, text }),
  });
  useAnnouncement(step.replies.at(-1));
  const isTalking = step.turns.length > 0 && !step.result;
  return (
    <StepFrame
      {...props}
      scrollRef={scroller}
      onContentSizeChange={() => isTalking && scroller.current?.scrollToEnd()}
      action={
        <>
          <FailureNotice
            error={sending.error}
            onRetry={submit}
            reassurance={t('player.draftKept')}
          />
          <Button
            icon={SendIcon}
            label={sending.isPending ? t('player.typing', { name }) : t('player.send')}
            loading={sending.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Text variant="caption" tone="muted">
        {t('player.playedBy', { name, role, coach: t(`common.coaches.${coach}`) })}
      </Text>
      <Stack gap="sm" aria-live="polite" testID="conversation">
        <Bubble speaker={name} text={item.opening} />
        {step.turns.map((turn, index) => (
          <Fragment key={index}>
            <Bubble isOwn speaker={t('player.you')} text={turn} />
            <Bubble speaker={name} text={step.replies[index] ?? ''} />
          </Fragment>
        ))}
      </Stack>
      {!step.result && field}
      {step.result?.grading && <CoachFeedback {...step.result.grading} />}
      {step.result && (
        <Notice tone="violet" icon={EyeIcon} title={t('player.motive', { name })} text={motive} />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', paddingVertical: space.md },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: corner.small / 2 },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: corner.small / 2 },
});
