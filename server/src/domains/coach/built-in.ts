import { gradeRewrite } from '@career/rules/coach/rewrite';
import { gradeRoleplay, playRoleplay } from '@career/rules/coach/roleplay';
import type { Coach } from './coach';
import { findByRules } from './findings';

const coach = 'built-in';

/** Needs no model: evidence rules, authored counterparts and rubrics. */
export const builtInCoach: Coach = {
  kind: coach,

  async readResume(text, today, catalog) {
    return { levels: findByRules(text, today, catalog), coach, modelFailed: false };
  },

  async gradeRewrite(item, form, text) {
    return { feedback: gradeRewrite(item, form, text), coach };
  },

  async playRoleplay(item, form, { turns }) {
    const { replies, done } = playRoleplay(item, form, turns);
    const feedback = done ? gradeRoleplay(item, form, turns) : null;
    return { reply: replies.at(-1) ?? '', feedback, coach };
  },
};
