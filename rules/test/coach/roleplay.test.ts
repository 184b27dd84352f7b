import { describe, expect, it } from 'vitest';
import { gradeRoleplay, playRoleplay } from '../../src/coach/roleplay';
import { roleplay, strongTurns } from './fixtures';

const play = (...turns: string[]) => playRoleplay(roleplay, 'standard', turns);
const grade = (...turns: string[]) => gradeRoleplay(roleplay, 'standard', turns);

describe('playRoleplay', () => {
  it('moves on after each good turn, and ignores turns after the end', () => {
    expect(play(...strongTurns)).toEqual({
      replies: [
        'Good on ask. So is it in?',
        'Good on firm. What do I show the board?',
        'Good on offer.',
      ],
      done: true,
    });
  });

  it('has a further beat in the harder form', () => {
    expect(playRoleplay(roleplay, 'harder', strongTurns.slice(0, 3)).done).toBe(false);
    expect(playRoleplay(roleplay, 'harder', strongTurns).done).toBe(true);
  });

  it('gives a second try after a miss', () => {
    expect(play('It is a busy month.', 'why do you need it').replies).toEqual([
      'Miss on ask.',
      'Good on ask. So is it in?',
    ]);
  });

  it('bridges to the next beat after two failures', () => {
    expect(play('It is a busy month.', 'Very busy.').replies[1]).toMatch(
      /^Let's .+ So is it in\?$/,
    );
  });

  it('reacts to hostility even where the turn makes the move', () => {
    expect(play('What is it for? You always do this.').replies).toEqual(['Hurt on ask.']);
  });

  it('does not follow gibberish', () => {
    expect(play('sdfkj wrtpl').replies[0]).toMatch(/didn't follow/);
  });
});

describe('gradeRoleplay', () => {
  it("gives the form's strong turns full marks, as its model answer", () => {
    const turns = strongTurns.slice(0, 3);
    expect(grade(...turns)).toMatchObject({
      score: 1,
      problem: null,
      modelAnswer: turns.join('\n'),
    });
  });

  it('counts a criterion in any turn, but a question only before the first demand', () => {
    const { criteria } = grade('You need to wait.', ...strongTurns.slice(0, 3).reverse());
    expect(criteria.map(({ met }) => met)).toEqual([false, true, true, true]);
  });

  it('takes back a line that was held and then given up', () => {
    expect(grade(...strongTurns, "Fine, I'll add it.").criteria[1]?.met).toBe(false);
  });

  it('forgives one garbled turn', () => {
    expect(grade('sdfkj', ...strongTurns).score).toBe(1);
  });

  it.each([
    ['too_short', ['ok', 'yes', 'no']],
    ['gibberish', ['sdfkj', 'qwrtp zxcv', 'hjkl']],
    ['repeated', Array(4).fill("Why? I can't add the dashboard, but I can send an export.")],
    ['copied', [roleplay.prompt, roleplay.opening]],
    ['abusive', [...strongTurns, 'Now shut up.']],
  ])('reports %s', (problem, turns) => {
    expect(grade(...turns)).toMatchObject({ problem, score: 0 });
  });
});
