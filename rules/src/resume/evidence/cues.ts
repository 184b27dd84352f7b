import { indexPhrases, phraseList } from '../words/phrase-index';

/** Phrases that change how the words around them count, whatever the skill. */
const CUES = {
  denial: `no, not, never, without, lack, neither, nor, none, nothing about|of|to, yet to, little to|or no, zero experience,
    rather than, instead of, other than, except, unfamiliar, inexperienced, new to`,
  clauseDenial: `is|was|are|were not * my|mine|part|something|involved|responsibility|me, outside|beyond my,
    is|was|are|were new to me, out of scope, something|area|areas i * not|never|want|hope|like|lack,
    is|are|remains * my next|goal|gap|weakness, sat|sits|stayed|rested|lay|belonged with|to * @role|@team|@leader|finance|hr|others,
    left to|with * @role|@team|@leader|others, someone|somebody else,
    by * not by me, not me|mine, none yet, none so far, not yet my`,
  handedOn: `pass|leave|hand|refer|forward|delegate|outsource * to our|my|the|a|an * @role|@team|@leader|@party|others`,
  harmless: `say no, not only|just, no|low code, go no go, what not to, not to, no longer, not for profit,
    without * authority, no * authority, not report, not agree, and is not, not working, not speaking, not wait, so that none|no, never miss, not miss,
 without a|any|an * incident|outage|miss|slip`,
  wish: `eager, keen, hoping, hope|want|wish|aspire|intend|aim to, aspiring, seeking, i seek, would like|love|welcome,
    looking to|for|forward, i like|love to, interested in, interest in, curious, ambition, excited to|about,
    plan|planning to learn|study|take|move|start|get|become|grow|develop|gain, goal|objective is, ready to|for,
    willing to, open to, to learn, to gain, to obtain, next step|role, one day, someday, dream, hungry, wants, a chance|opportunity to, to grow|move into, in future, in the future`,
  helping: `assist, help, support, shadow, observe, participate, contribute to, involved in|with, aid,
    take part, attend, sit in, part of, member of, join * in|on|for, take notes|minutes, note taker, listen in,
    provide * support|assistance|input, give * input, watch, accompany, second chair, back up, tag along,
    lend|lent a hand, follow the|our|company, adhere to, comply with, contribute, pitch|chip in, play a small|minor|supporting`,
  slight: `gain|some|limited|with|had|have exposure, exposed to, familiar, familiarity, basic, basics, a little, a bit, some experience|knowledge,
    knowledge of, understanding of, awareness of, beginner in|at|with|level, occasional, occasionally, dabble, under * supervision|guidance,
    learn about|how|the, learning about, currently learning|studying, self taught, trained in, training in,
    complete|take|finish|pass|earn|attend|enrolled * course|class|certificate|certification|bootcamp|training|exam|workshop|module,
    course|class|certificate|certification|degree|diploma in|on, read about|books, studying, certified`,
  bystander: `benefit from, joined after|before, was|were promoted, promoted twice|from, selected for,
 reported|reporting|reports directly|to * @role|@leader, report to my, receive,
    work|sit|based alongside|beside|near|next|under, work for`,
  agent: `led|run|owned|managed|handled|built|done|conducted|designed|written|made|negotiated|set|created|developed|performed by,
    mentored|coached|hired|recruited|trained|interviewed|supervised|decided|defined|prepared|presented|delivered|chaired|produced|provided|organized|headed|driven|taught|supplied|prioritized|maintained|resolved|mediated|given|analyzed|launched by,
    carried|drawn out|up by`,
  result: `@cut, @raise, resulting, result in, lead|leading to, so that, adopted, win, achieve, reach, generate, enable,
    unblock, avoid, rose|fell, promoted|promotion, approved|approval, funded, signed, accepted, became, agreed|agree,
    on time|schedule|budget, within * time|budget|deadline, ahead of, under budget, exceed, secure, which, now, still, without, zero, ended, shipped`,
  scope: `across, company|org|organization|firm|enterprise|group|nation|department wide, global, national, international,
    worldwide, every, each, all, entire, whole, weekly, monthly, quarterly, daily, annual, fortnightly, yearly,
    nightly, multi, multiple, several, end to end, first, board, ceo|cfo|cto|coo|vp, third|quarter, twice`,
  claim: `years of|in|experience, experience|experienced|skilled|expertise|expert|proficient|adept|background|versed in|with|at|of,
    track record, passionate, known for, ability to, able to, good|strong|excellent|great at, seasoned, proven`,
} as const;

export type Cue = keyof typeof CUES;

export const cueIndex = indexPhrases(
  Object.entries(CUES).map(([cue, phrases]) => [cue as Cue, phraseList(phrases)] as const),
);
