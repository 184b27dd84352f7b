import { beatsFor, rubricFor, type Form } from '../content/form';
import { MAX_ROLEPLAY_TURNS, type Beat, type Roleplay } from '../content/item';
import type { Feedback, Problem } from './feedback';
import { isAvoidance } from './moves';
import { isRepetitive, problemWith, type Task } from './problem';
import { judge, scoreTurns, type Turn } from './score';
import { sentencesOf, wordsIn } from './text';
import { isHostile } from './tone';

export interface RoleplayState {
  /** One for each learner turn that was consumed. */
  replies: string[];
  done: boolean;
}

type Reaction = 'good' | 'miss' | 'hostile' | 'unclear';

const MIN_WORDS_IN_TURN = 1;
const MIN_WORDS_IN_CONVERSATION = 8;
/** "Ok" blames nobody, but it is no answer to a beat that asks for restraint. */
const MIN_WORDS_FOR_RESTRAINT = 5;

// Each pool has a line for every beat of the longest form.
const UNCLEAR = [
  "Sorry, I didn't follow that. Could you say it another way?",
  "You've lost me. What are you trying to tell me?",
  "I didn't follow. Can you put it in a plain sentence or two?",
  "I'm not sure what you mean. Try me again?",
];
const BRIDGES = [
  "Let's leave that there for now.",
  "We're not getting far with that, so I'll move on.",
  "All right, let's set that aside.",
  "I don't think we'll settle that one now.",
];
const CLOSING = "I have to go. Let's pick this up another time.";

function taskFor(item: Roleplay, form: Form): Task {
  const beats = beatsFor(item, form);
  const lines = beats.flatMap(({ cue, good, miss, hostile }) => [cue ?? '', good, miss, hostile]);
  return {
    rubric: rubricFor(item, form),
    shown: [item.prompt, item.opening, item.easier.hint, ...lines].filter(Boolean),
    modelAnswer: item.samples.strong[0].slice(0, beats.length).join('\n'),
  };
}

interface ReadTurn {
  turn: Turn;
  problem: Problem | null;
}

function readTurns(learnerTurns: string[], task: Task): ReadTurn[] {
  const said = new Set<string>();
  return learnerTurns.slice(0, MAX_ROLEPLAY_TURNS).map((text) => {
    const turn = sentencesOf(text);
    const words = wordsIn(turn).join(' ');
    const repeated = said.has(words) ? 'repeated' : null;
    said.add(words);
    return { turn, problem: problemWith(turn, task, MIN_WORDS_IN_TURN) ?? repeated };
  });
}

function reactionTo({ turn, problem }: ReadTurn, beat: Beat, task: Task): Reaction {
  if (problem === 'abusive' || turn.some(({ plain }) => isHostile(plain))) return 'hostile';
  if (problem === 'repeated' || problem === 'copied') return 'miss';
  if (problem !== null) return 'unclear';
  const wanted = task.rubric.find(({ id }) => id === beat.wants);
  if (!wanted) return 'miss';
  if (isAvoidance(wanted.move) && wordsIn(turn).length < MIN_WORDS_FOR_RESTRAINT) return 'miss';
  return judge(wanted, [turn], task.modelAnswer).met ? 'good' : 'miss';
}

/** Replays the conversation from its start, so the same turns always get the same replies. */
export function playRoleplay(item: Roleplay, form: Form, learnerTurns: string[]): RoleplayState {
  const task = taskFor(item, form);
  const beats = beatsFor(item, form);
  const replies: string[] = [];
  const spoken = new Set([item.opening]);
  const firstUnspoken = (lines: (string | undefined)[]): string | undefined => {
    const line = lines.find((candidate) => candidate && !spoken.has(candidate));
    if (line) spoken.add(line);
    return line;
  };

  let at = 0;
  let retrying = false;
  for (const read of readTurns(learnerTurns, task)) {
    const beat = beats[at];
    if (!beat) break;
    const reaction = reactionTo(read, beat, task);
    const authored = reaction === 'unclear' ? undefined : beat[reaction];
    retrying = reaction !== 'good' && !retrying;
    if (retrying) {
      replies.push(firstUnspoken([authored, ...UNCLEAR]) ?? CLOSING);
      continue;
    }
    const next = beats[++at];
    const lead = firstUnspoken([
      reaction === 'good' ? authored : undefined,
      ...(next ? BRIDGES : [CLOSING]),
    ]);
    replies.push([lead, firstUnspoken([next?.cue])].filter(Boolean).join(' '));
  }
  return { replies, done: at === beats.length };
}

/** Abuse spoils the whole conversation. Any other problem does once it is in most turns. */
function conversationProblem(read: ReadTurn[]): Problem | null {
  const problems = read.flatMap(({ problem }) => problem ?? []);
  if (problems.includes('abusive')) return 'abusive';
  if (problems.length * 2 > read.length) return problems[0] ?? null;
  const words = wordsIn(read.flatMap(({ turn }) => turn));
  if (words.length < MIN_WORDS_IN_CONVERSATION) return 'too_short';
  return isRepetitive(words) ? 'repeated' : null;
}

export function gradeRoleplay(item: Roleplay, form: Form, learnerTurns: string[]): Feedback {
  const task = taskFor(item, form);
  const read = readTurns(learnerTurns, task);
  const sound = read.filter(({ problem }) => problem === null).map(({ turn }) => turn);
  return scoreTurns(task, sound, conversationProblem(read));
}
