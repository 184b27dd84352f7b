import { anyOf } from './text';

const DENIAL = anyOf('(?:not|never|nobody|no 1|without|rather than|instead of)(?: _){0,4}$');

/** Finds the pattern where no denial leads up to it: "I am not saying you are lazy" is no blame. */
export function affirms(plain: string, pattern: RegExp, denial: RegExp = DENIAL): boolean {
  return [...plain.matchAll(new RegExp(pattern, 'g'))].some(
    (match) => !denial.test(plain.slice(0, match.index)),
  );
}

const TRAIT =
  'lazy|careless|sloppy|unprofessional|irresponsible|unreliable|selfish|arrogant|rude|hopeless|useless|incompetent|clueless|disorgani[sz]ed|unreasonable|dramatic|childish|difficult|defensive|negative|dismissive|aggressive|toxic|naive|a liar|the problem';

/** Faulting the work in hand blames no person. */
const ARTEFACT =
  'draft|document|doc|page|form|template|checklist|process|system|tool|design|layout|wording|code|test|plan|spec|slide|chart|model';
const NOT_SUPPOSED = '(?<!\\b(?:if|unless|should|in case|suppose) )';
/** "Which would you never touch?" asks, and "so you never hear it elsewhere" gives a purpose. */
const NOT_ASKED_OR_AIMED = '(?<!\\b(?:would|will|[a-z]+ (?:, )?so|so that|make sure) )';

const BLAME = anyOf(
  '(?:your|his|her|their)(?: own| team| teams)? (?:fault|mess|incompetence|negligence|laziness|carelessness|careless|sloppy|lazy|stupid)',
  `(?<!\\b(?:my|our|nobody|nobodys|anyone|anyones|1|whose|at|a|the|no|${ARTEFACT}) )fault(?= ?,|$)`,
  `(?:you|he|she|they|your team) (?:are|is|were|was|have been|seem|come across as)(?: (?:so|too|just|really|being|very|always|a bit|[a-z]+ly)){0,3} (?:${TRAIT})`,
  '(?:that|this|it|work) (?:is|was)(?: just| so| really| [a-z]+ly)? (?:lazy|sloppy|careless|unprofessional|ridiculous|pathetic|stupid|nonsense|rubbish|garbage|a joke)',
  `${NOT_SUPPOSED}${NOT_ASKED_OR_AIMED}you (?:always|never|constantly)(?! (?:do (?:good|great)|deliver|have my|need|know|let (?:me|us) down|help|said|got|had|saw|heard|received|have to))`,
  `${NOT_SUPPOSED}(?:you|they|your team)(?: have| really| guys)? (?:messed|screwed|blew|botched|ruined|dropped the ball|failed to|let (?:me|us|everyone|the team) down)`,
  'you (?:clearly |obviously |just )?(?:do not|did not|can not be) (?:care|bother*|even)|you (?:clearly|obviously) (?:do|did|have|can) not',
  'you should have (?:known|[a-z]+ed|told|done|thought|caught|said)|(?<!\\b(?:is|was) )because of you|(?:this|that|it) is (?:all )?on you|(?:you|they) are to blame',
  'what is wrong with you|what were you thinking|why (?:can|could) not you|how could you (?:let|miss|not|be|forget)|how many times do i',
  'your (?:bad |poor )?attitude|(?:bad|poor) attitude|not my (?:fault|problem)|as usual you|get your act together|do not (?:screw|mess) (?:it |this )?up|i am fed up|you should know better|sick (?:and tired )?of (?:you|your|this)',
);

const RUDE = anyOf(
  'or else$|or you are (?:out|fired|done|gone)|you are fired|you will (?:regret|be sorry|pay for this)|(?:get|have) you fired',
  '(?:find|look for) (?:another|a new) job|do (?:as|what) (?:i say|you are told)|because i said so|do your job',
  'i do not care(?! (?:who|which|whether))|^deal with it$|get over it|grow up|tough luck|end of (?:story|discussion)|^whatever$',
  'stop (?:whining|complaining|moaning|making excuses|wasting|being)|no (?:more )?excuses|(?:no|not an) excuse$|or there will be consequences|wasting my time|who cares|none of your business',
);

const HEDGE = anyOf(
  'maybe|perhaps|possibly|hopefully|somewhat|i (?:guess|suppose)|dunno|idk|or something|or whatever',
  '(?<!\\b(?:what|which|this|that|the|any|some|a|same|every|each|1|other|another|new|right|wrong|different|only|first|second) )(?:kind|sort) of',
  '(?:just|was) wondering|just a thought|(?:might|may|could) (?:just be me|be wrong|be nothing)|probably (?:nothing|fine|just)',
  'no (?:worries|problem|pressure) (?:if|either)|no (?:rush|pressure|big deal|biggie)|not a (?:big|huge) deal|feel free to ignore',
  '(?:if|when|whenever) you (?:get|have) (?:a chance|the chance|time|a moment)|whenever you can|if (?:at all )?possible|if it is not too much',
  'at some (?:point|stage)|sorry to (?:bother|bug|be a pain)|hate to ask|(?:will|can) try (?:to|and|my)|do (?:my|our) best|fingers crossed',
  'if you (?:could|can) try|a bit more$|might (?:want to|be (?:worth|good|nice|an idea))|should (?:probably|be (?:fine|ok))|see what (?:i|we) can do|a (?:little|tiny) bit',
);

const CAVING = anyOf(
  '(?:ok|fine|sure|alright|all right|no problem)(?: ,| then)? (?:i|we) (?:will|can) (?:just )?(?:do (?:it|that|them|both|everything)|add it|take it|drop it)(?= ?,|$| all| anyway)',
  'whatever you (?:want|say|think|need|prefer|like)|have it your way|if you insist|never mind|you win',
  'forget (?:it|about it|i (?:said|asked|mentioned|brought))|(?:squeeze|fit) (?:it|that|everything) (?:all )?in|make it work somehow|(?:will|can) (?:just )?(?:work|stay) (?:late|the weekend|weekends)',
);

const CONDITION = anyOf('if (?!you insist)_|provided|as long as|in (?:return|exchange)');

export function blames(plain: string): boolean {
  return affirms(plain, BLAME);
}

/** Blame, rudeness or a threat. Stating a real consequence calmly is none of them. */
export function isHostile(plain: string): boolean {
  return blames(plain) || RUDE.test(plain);
}

export function hedges(plain: string): boolean {
  return HEDGE.test(plain);
}

export function givesIn(plain: string): boolean {
  return affirms(plain, CAVING) && !CONDITION.test(plain);
}
