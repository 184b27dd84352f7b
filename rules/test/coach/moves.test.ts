import { describe, expect, it } from 'vitest';
import { judge } from '../../src/coach/score';
import { sentencesOf } from '../../src/coach/text';
import { MOVES, type Move } from '../../src/content/rubric';

const PHRASINGS: Record<Move, [makes: string, lacks: string]> = {
  'asks-question': [
    'Is it ready?|whats blocking it|did you see the brief|talk me through it|any idea why?',
    'That is what we agreed.|I know how you work.|What we need is focus.',
  ],
  'asks-before-telling': [
    'What happened?|hey sam how did the demo go|id like to hear your side|what got in the way, you need to tell me|before i weigh in what are you seeing',
    'Is it done?|You need to fix this. What happened?|You are so careless. Why did you do it?|Here is what happened.',
  ],
  acknowledges: [
    'I hear you.|thats fair|That sounds exhausting.|i get why youre annoyed|Thanks for flagging it.|you’re right about the load',
    "I don't understand the fuss.|That is not a fair point.|Send it now.",
  ],
  'states-observation': [
    'I noticed two typos.|in mondays standup you cut lee off|The report came in at 4pm.|three of the totals are wrong',
    'You are always late.|Quality needs to improve.|It was kind of messy on Monday.',
  ],
  'names-impact': [
    'That meant a rerun.|so finance couldnt close|We lost the slot.|ana had to redo it|It saved us a day.|the client was left waiting',
    'It was late.|There was no impact.|Please be on time.|It had a huge impact.',
  ],
  'gives-number': [
    'It costs $4,000.|about twelve percent|half the orders|one week more|40k',
    'No one came.|Meet at 3pm.|See you in our 1:1.|A lot of orders.',
  ],
  'gives-date': [
    'By Friday.|ill send it tmrw|on 3 March|within two days|end of the month|at 10:30',
    'As soon as possible.|No need to decide by Friday.|It broke last Tuesday.|Hopefully Friday.|We may slip.',
  ],
  'makes-request': [
    'Could you resend it?|pls flag it earlier|I need the draft.|id like a heads up|Send me the list.|switch to the new form|it has to be signed',
    'It would be nice.|Could you maybe look at some point?|I am not asking for anything.|Please be more careful next time.',
  ],
  'offers-alternative': [
    'What if we phase it?|i can do a summary instead|how about june|Happy to review a draft.',
    "I can't do it.|There is no alternative.|Fine, I can do it.",
  ],
  recommends: [
    'I recommend the pilot.|id go with b|we should wait|lets pause it|My call is to renew.',
    'There are two paths.|Maybe we should wait.|It is up to you.',
  ],
  'gives-reason': [
    'Because it is cheaper.|wait so we can test it|Given the backlog, no.|to avoid a rerun',
    'We wait.|It is so slow.|For no reason.',
  ],
  'names-tradeoff': [
    'The downside is speed.|we cant do both|It is faster but costs more.|if we add it search slips',
    'It is the best plan.|There is no downside.',
  ],
  'names-uncertainty': [
    'we dont know the cause yet|My estimate is 3 to 5 days.|This assumes flat demand.|It could still change.',
    'It will be done.|The cause is the cache.',
  ],
  'sets-condition': [
    'Yes, if legal signs.|as long as scope holds|Not unless it passes.|once qa is done',
    'Do it if possible.|Once again, no.|Yes.',
  ],
  'names-owner': [
    'Priya will send it.|ill take the audit|Lee owns the rollout.|can you draft it',
    'Someone will fix it.|We will look.|It will get done.',
  ],
  'proposes-next-step': [
    'lets meet after lunch|ill draft a plan|Shall we review it together?|well send the list',
    'We will see.|It went badly.|Maybe we can talk at some point.',
  ],
  'takes-ownership': [
    'thats on me|I should have checked.|My mistake.|i got the date wrong',
    'Mistakes were made.|It was not my mistake.|Sorry you feel that way.',
  ],
  'holds-line': [
    'i cant approve that|The date stands.|No, not this sprint.|I still need the review.',
    "Sure.|I can't really. Fine, I'll do it.|No problem.|Maybe I can't.",
  ],
  'checks-agreement': [
    'does that work for you|Is that fair?|can we agree on that|Friday, ok?|what do you think',
    'That will work.|That is fair.|We agreed.',
  ],
  'gives-credit': [
    'Great catch.|thanks for staying|It was Mia’s idea.|you handled that call well',
    'It is done.|That was not good work.',
  ],
  'avoids-blame': [
    'The file was late.|I am not saying you are lazy.|It is not your fault.|It was my fault.|If it recurs I will raise it with HR.',
    'you never listen|This is your fault.|youre being careless|Do it or else.|You should have checked.',
  ],
  'avoids-hedging': [
    'I think we should wait.|What kind of help do you need?|It is likely to slip.',
    'maybe we wait|its kinda late|Just wondering about it.|No worries if not.',
  ],
};

function makes(move: Move, text: string) {
  return judge({ id: 'c', label: 'Label', tip: 'Tip', move }, [sentencesOf(text)], '').met;
}

describe.each(MOVES)('%s', (move) => {
  const [positives, negatives] = PHRASINGS[move];
  it.each(positives.split('|'))('is met by: %s', (text) => expect(makes(move, text)).toBe(true));
  it.each(negatives.split('|'))('is not met by: %s', (text) =>
    expect(makes(move, text)).toBe(false),
  );
});
