import { isChoiceItem } from '@career/rules/content/playable';
import { type ReactElement, useState } from 'react';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { ChoiceStep } from './ChoiceStep';
import { ClosingStep } from './ClosingStep';
import { CompletionScreen } from './CompletionScreen';
import { playerSlice } from './model';
import { finish, type Outcome } from './repository';
import { RewriteStep } from './RewriteStep';
import { RoleplayStep } from './RoleplayStep';
import { selectItem } from './selectors';

/** One player for lessons, boosters, practice and the Boss. */
export function Player({
  sessionKey,
  onRestart,
}: {
  sessionKey: string;
  onRestart(): void;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.player.sessions[sessionKey]);
  const step = session?.steps[session.position];
  const item = useAppSelector((state) => step && selectItem(state, step.itemId));
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  if (outcome) return <CompletionScreen outcome={outcome} onRestart={onRestart} />;
  if (!session) return null;

  const end = (): void => {
    const ended = dispatch(finish(sessionKey));
    if (ended) setOutcome(ended);
  };
  if (!step) return <ClosingStep session={session} onFinish={end} />;
  if (!item) return <NotFoundScreen />;

  const hasClosing = session.target.kind === 'lesson' || session.target.kind === 'booster';
  const isLast = !hasClosing && step === session.steps.at(-1);
  const onNext = isLast ? end : (): void => void dispatch(playerSlice.actions.advanced(sessionKey));
  const props = { session, step, isLast, onNext };
  if (isChoiceItem(item)) return <ChoiceStep key={step.attemptId} {...props} item={item} />;
  if (item.type === 'rewrite') return <RewriteStep key={step.attemptId} {...props} item={item} />;
  return <RoleplayStep key={step.attemptId} {...props} item={item} />;
}
