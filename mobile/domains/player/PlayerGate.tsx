import { isPaywalled, type Refusal } from '@career/rules/access/access';
import { weekOfLesson } from '@career/rules/plan/calendar';
import { Redirect } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TrophyIcon } from '@/components/icons';
import { Screen } from '@/components/Screen';
import { goBack, type Playable } from '@/core/navigation';
import { lockReason } from '../billing/lock-reason';
import { useSyncQuery } from '../learner/background';
import { useNow, usePlannedLearner } from '../learner/hooks';
import { Awaited } from '../shell/Awaited';
import { closeBar } from '../shell/back-bar';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useTargetDownload, useTargetTitle } from './hooks';
import { playerSlice } from './model';
import { Player } from './Player';
import { enter } from './repository';
import { selectIsDownloaded, selectVerdict } from './selectors';

function Refused({ target, refusal }: { target: Playable; refusal: Refusal }): ReactElement {
  const learner = usePlannedLearner();
  const { date } = useNow();
  const title = useTargetTitle(target);
  if (refusal.reason === 'boss_not_yet') {
    return (
      <NotFoundScreen
        icon={TrophyIcon}
        title={title}
        text={lockReason(learner, target, refusal, date)}
      />
    );
  }
  if (isPaywalled(refusal) && target.kind === 'lesson') {
    return <Redirect href={{ pathname: '/paywall', params: { lesson: target.lessonId } }} />;
  }
  if (isPaywalled(refusal) && target.kind === 'booster') {
    return <Redirect href={{ pathname: '/paywall', params: { booster: target.boosterId } }} />;
  }
  return <NotFoundScreen />;
}

function ClaimDialog({
  lessonId,
  title,
  onClaim,
}: {
  lessonId: string;
  title: string;
  onClaim(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { plan } = usePlannedLearner();
  const { refetch } = useSyncQuery();
  // Another phone may have claimed the week. If so, this turns into the Paywall as they read.
  useEffect(() => void refetch(), [refetch]);
  return (
    <ConfirmDialog
      visible
      title={t('billing.claimTitle', { week: weekOfLesson(plan, lessonId)?.week ?? 1 })}
      text={t('billing.claimText', { title })}
      confirm={{ label: t('billing.claim'), onPress: onClaim }}
      cancel={{ label: t('billing.notNow'), onPress: () => goBack() }}
    />
  );
}

/** No allowance is spent until the content is on the phone and the learner has agreed. */
function Admission({
  target,
  onEnter,
}: {
  target: Playable;
  onEnter(key: string | null): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const title = useTargetTitle(target);
  const verdict = useAppSelector((state) => selectVerdict(state, target), shallowEqual);
  const isDownloaded = useAppSelector(
    (state) => verdict.allowed && selectIsDownloaded(state, target),
  );
  const fetching = useTargetDownload(verdict.allowed ? target : null);
  const [hasAgreed, setAgreed] = useState(false);
  const mustAsk = verdict.allowed && verdict.uses === 'weeklyLesson' && !hasAgreed;

  useEffect(() => {
    if (isDownloaded && !mustAsk) onEnter(dispatch(enter(target)));
  }, [isDownloaded, mustAsk, onEnter, dispatch, target]);

  if (!verdict.allowed) return <Refused target={target} refusal={verdict} />;
  return (
    <Screen bar={closeBar()} title={title}>
      {!isDownloaded && <Awaited {...fetching} />}
      {isDownloaded && mustAsk && target.kind === 'lesson' && (
        <ClaimDialog lessonId={target.lessonId} title={title} onClaim={() => setAgreed(true)} />
      )}
    </Screen>
  );
}

/** Every way into the player passes here. Once in, no change of tier or date puts the learner out. */
export function PlayerGate({ target }: { target: Playable }): ReactElement {
  const dispatch = useAppDispatch();
  const [sessionKey, setSessionKey] = useState<string | null>(null);
  useEffect(() => {
    if (sessionKey === null) return undefined;
    return () => void dispatch(playerSlice.actions.left(sessionKey));
  }, [sessionKey, dispatch]);
  if (sessionKey === null) return <Admission target={target} onEnter={setSessionKey} />;
  return <Player sessionKey={sessionKey} onRestart={() => setSessionKey(null)} />;
}
