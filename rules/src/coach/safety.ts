import { anyOf, normalise } from './text';

const INSULT = 'stupid|dumb|useless|worthless|pathetic|incompetent|brainless|disgusting|clueless';

const ABUSE = anyOf(
  '(?:mother)?fuc?k*|fck*|f (?:ck*|k|off|you)|stfu|gtfo|(?:bull)?shit(?:s|ty|head*)?|sh t|bitch*',
  'bastards?|a(?:ss|rse)holes?|dickheads?|cunts?|wankers?|twats?|whores?|sluts?|dumbass*|jackass*',
  'idiots?(?! proof)|morons?|imbeciles?|retard(?:s|ed)?|scum*|nigg(?:er|a)s?|faggots?',
  `you(?: people| lot| all)?(?: are| look| sound)?(?: (?:so|such|just|really|being|an?|[a-z]+ly)){0,3} (?:${INSULT}|losers?|fool|clown|jerk|prick|pig|disgrace)`,
  'you are (?:a joke|garbage|trash|a waste of _)|you suck|i hate you|shut (?:up|your _)',
  '(?:piss|sod|bugger) off|screw you|go to hell|drop dead(?! date)|go die|kys|kill yourself',
  '(?:will|going to|want to) (?:kill|punch|slap|stab|strangle|destroy) (?:you|him|her)',
  '(?:i will|i am going to) hurt you',
);

/** Swearing, slurs, insults and threats of violence, in a learner's text or a model's. */
export function isAbusive(text: string): boolean {
  return ABUSE.test(normalise(text));
}
