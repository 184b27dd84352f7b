import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import type { Playable } from '@/core/navigation';
import { PlayerGate } from './PlayerGate';

// Each is keyed by what it opens: a link can change the parameter under a mounted screen.

export function LessonScreen(): ReactElement {
  const lessonId = String(useLocalSearchParams().id);
  const target = useMemo((): Playable => ({ kind: 'lesson', lessonId }), [lessonId]);
  return <PlayerGate key={lessonId} target={target} />;
}

export function BoosterScreen(): ReactElement {
  const boosterId = String(useLocalSearchParams().id);
  const target = useMemo((): Playable => ({ kind: 'booster', boosterId }), [boosterId]);
  return <PlayerGate key={boosterId} target={target} />;
}

export function BossScreen(): ReactElement {
  const week = Number(useLocalSearchParams().week);
  const target = useMemo((): Playable => ({ kind: 'boss', week }), [week]);
  return <PlayerGate key={week} target={target} />;
}

const PRACTICE: Playable = { kind: 'practice' };

export function PracticeScreen(): ReactElement {
  return <PlayerGate target={PRACTICE} />;
}
