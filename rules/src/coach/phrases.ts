import { anyOf } from './text';

// The phrasings of each move, in the notation of `anyOf`. Contractions arrive spelt out.

const AUX = '(?:is|are|was|were|do|does|did|have|has|had|can|could|will|would|should|shall|might)';
const DAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)days?|mon|tues?|wed|thur?s?|fri';
const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|march|apr(?:il)?|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
const SPAN = '(?:min|minute|hour|hr|day|night|week|fortnight|month|quarter|sprint|year|shift)s?';
const ACTION =
  '(?:send|share|tell|give|bring|put|get|make|take|add|run|check|confirm|book|set|call|email|message|ping|text|flag|write|draft|review|update|fix|move|keep|stop|start|use|show|ask|pick|choose|approve|sign|reply|hold|pause|cut|drop|come|talk|meet|try|test|list|schedule|prepare|finish|raise|include|wait|go|focus|lead|own|handle|agree|decide|look|pull|sit|walk|pair|report|follow|circulate|post|speak|cover|let|do|have|work|sort|chase|track|build|ship|open|leave|log|read|plan|redo|rerun|revisit|escalate|deliver|invite|spend|name|mark|note|ring|join|offer|present|measure|compare|arrange|find|change|switch|swap|close|phone|load|remove|copy|attach|record|split|launch|delay|buy|hire|fund|push|save|pay|verify|replace|loop|warn|contact|reach|set|order|turn|roll|count|interview|map|skip|aim|stick|block)';
const IMPERATIVE = `^(?:just |first |do not )?${ACTION} (?:me|us|it|them|him|her|the|a|an|your|this|that|these|those|with|to|for|on|in|up|each|every|all|any|option|#)`;
const WH = '(?:what|how|why|which|where|when|who)';
const LEAD = '^(?:_ ){0,2}';

const OPEN = [
  `${LEAD}(?:what|how|why) ${AUX}`,
  `(?<!\\b(?:know|is|see|understand|that|about|of|exactly|here) )${WH} (?:else |exactly )?${AUX} (?:not )?(?:you|we|i|they|your)`,
  `^(?:${WH}) (?:_ ){0,3}${AUX} (?:you|we|i|it|they|the|this|that|your)(?! (?:is|was|will)(?: |$))`,
  '(?<!\\b(?:is|see|know|here|for|of) )what (?:happened|changed|went wrong|is (?:going on|behind|driving|happening|getting|making|stopping|blocking|holding|causing|worrying)|got in|makes|made|led|worries|matters|caused)(?! (?:is|was)(?: |$))',
  '(?:tell|show) me (?:more|about|a bit|what|how|why|where|which)|(?:walk|talk|take|run) me through|help me (?:to )?(?:understand|see)|how come|fill me in',
  '(?:like|want|love|keen|need) to (?:hear|understand|know) (?:your|what|how|why|where|more)|i am curious|curious (?:what|how|why|about)|(?:can|could) you (?:explain|describe|say more)',
];
export const OPEN_QUESTION = anyOf(...OPEN, `${WH}(?: [a-z0-9,.:]+){0,30} \\?`);
export const QUESTION = anyOf(
  ...OPEN,
  '\\?',
  '(?:are|were|did|can|could|will|would) you|(?:can|could|shall|should) (?:we|i)',
  `^(?:is|was|does|has|would|will|did) (?:it|that|this|there|the|anything|anyone|something)|^(?:do|have) (?:you|we|they)|(?:is|are) there (?:any*|something)|do you (?:think|know|have|want|need|see|feel)`,
);

export const DEMAND = anyOf(
  'you (?:really |just |will )?(?:need to|have to|must|should|ought to|had better)|i (?:need|want|expect) you to',
  '(?:this|that|it) (?:has to|needs to|must) (?:stop|change|improve)|(?:is|was) (?:not acceptable|unacceptable|not good enough|not ok)|you are wrong',
  'i have decided|my decision is|the answer is no|from now on|here is what (?:you|we) (?:will|are going)|^(?:just )?(?:fix|redo|stop) (?:it|this|that)',
);

export const ACKNOWLEDGEMENT = anyOf(
  'i (?:do |can |really |[a-z]+ly )?(?:understand|hear|see (?:why|that|how|what|your|the|where|you|it)|get (?:it|that|why|how|the|you|your|this|what|where)|know|reali[sz]e|recogni[sz]e|appreciate|respect|agree|imagine|accept|tell)',
  '(?:that|it|this) (?:sounds|must|makes sense)|^sounds (?:like|_)|makes sense|you (?:are|were) (?:_ )?right|you have a point|understood|understandabl[ey]|no wonder|point taken|^(?:totally )?get (?:it|that|why)|^(?:agreed|fair|true|got it|appreciate)',
  '(?:fair|good|valid|reasonable|real|legitimate) (?:point|enough|concern|worry|question|challenge|ask)|(?:that|it) is (?:a |really |[a-z]+ly )?(?:fair|true|tough|hard|rough|frustrating|lot|stressful|reasonable)',
  'thanks? (?:you )?for (?:telling|raising|flagging|sharing|being|saying|explaining|letting|bringing|asking|the)|sorry (?:to hear|you|that|about|it|this)',
  'you (?:are|feel|felt|sound|seem|have been|were) (?:_ ){0,2}(?:worried|frustrated|upset|concerned|stretched|swamped|under|saying|disappointed|angry|annoyed|tired|busy|juggling|carrying|dealing)|what i am hearing|(?:not|never) your fault|i do not blame|i would (?:have (?:_ ){1,4}too|be (?:_ ){1,2}too|(?:feel|have done) the same)|in your (?:shoes|position|place)|that explains|^so (?:you|your|the (?:worry|concern|issue))',
);

const HAPPENED =
  '(?:[a-z]{2,}ed(?<!need|feed|speed)|went|came|said|told|sent|took|left|got|had|made|spoke|cut|ran|wrote|gave|fell|rose|put|did|saw|found|broke|lost|read|kept|caught|brought|began|held|paid|spent|hit|was|were|shows?|says?|lists?|has)';
const ANCHOR = `(?:${DAY}|${MONTH}|#|#(?:st|nd|rd|th)|yesterday|today|twice|both|earlier|when|during|(?:this|last) _|(?:in|on|at) (?:the|your|our|that))`;
export const OBSERVATION = anyOf(
  '(?:i|we) (?:have |also |just )?(?:noticed?|saw|seen|heard|observed|counted|spotted|found|checked|looked)|^noticed',
  '(?:data|numbers|logs?|report|results?|records?|figures|survey) (?:shows?|showed|says?)',
  `${ANCHOR}(?: [a-z0-9,.:]+){0,10} ${HAPPENED}|${HAPPENED}(?: [a-z0-9,.:]+){0,10} ${ANCHOR}`,
  '(?:is|are) (?:_ ){0,2}#|# ~ (?:is|are|have) (?:missing|late|wrong|open|overdue|no|not)',
);

export const IMPACT = anyOf(
  'mean(?:s|t|ing)|(?:would|will|could) mean|as a result|result(?:s|ed)? in|(?:leads?|led|leading) to|caus(?:e|es|ed|ing)|knock on|consequence*|impact*|affect*|effect',
  'cost(?:s|ing)?|los(?:e|es|t|ing)|risk(?:s|ed|ing)?|at stake|delay(?:s|ed|ing)|block(?:s|ed|ing)|(?:held|holds?|holding) (?:_ )?up|sav(?:e|es|ed|ing)|wast(?:e|es|ed|ing)|hurts?|damag*|undermin*|slow(?:s|ed)|ended up',
  '(?:had|has|have|having) to (?:_ )?(?:re[a-z]+|wait|stay|work|spend|cover|chase|apologi[sz]e|explain|cancel|scramble|fix|pay|correct|call|do|stop|start|guess|rush|pick)',
  'so (?:that )?(?:now )?(?:_ ){1,3}(?:could|can|did|will|had|was|were|got|went|never|missed|[a-z]{2,}ed(?<!need))',
  '(?:which|that|this|it) (?:_ )?(?:left|leaves|made|makes|puts?|push*|forc*|gave|gives|helped|helps|lets?|kept|keeps|stop*|sets?|took|freed|frees)|leaving|(?:will|would|could) (?:miss|slip|fail|break|leave|push|delay)',
  '(?:client|customer|patient|user|team|people|staff|they|we|he|she|nobody)s? (?:_ ){0,2}(?:wait*|complain*|could not|miss*|left|stopped|stuck|confused|escalated|cancel*|went quiet|gave up)|otherwise',
  'because of (?:that|this|it|you|your)|thanks to|(?:that|which) is why|on hold|paused|stalled|froze*|set (?:us|them|it) back|behind schedule|complaints?',
);

export const NUMBER = anyOf(
  `(?<!\\b(?:no|this|that|the|which|any|some|each|every|good|big|only) )1(?= (?:${SPAN}|percent|in|of|out|more|extra|person|page))`,
  `(?!1(?: |$))(?<!(?:${MONTH}) )#(?! (?:am|pm|oclock|${MONTH})(?: |$))`,
  'half|twice|doubled?|tripled?|dozens?|a (?:third|quarter|fifth|tenth)|an? (?:hour|day|week|fortnight|month|year)|zero',
);

export const DATE = anyOf(
  `${DAY}|${MONTH}|(?:in|by|of|until|#) may|may #|today|tonight|tomorrow|noon|midday|eo[dwm]|cob|q[1-4]|#(?:st|nd|rd|th)|# (?:am|pm|oclock)|\\d\\d?:\\d\\d`,
  `(?:this|next) (?:${SPAN}|morning|afternoon|evening|catchup|meeting|standup)|(?:end|start|close) of (?:the |this |next )?(?:${SPAN}|play|business)|${SPAN} end`,
  `(?:in|within|after|for the next|over the next) (?:#|an?|the|a couple of) (?:working |business )?${SPAN}|# ${SPAN} (?:before|ahead|from)`,
  `(?:by|at|before|until) (?:\\d\\d?(?! (?:percent|${SPAN}))|lunch*)|(?:by|before) (?:the|our|each|every) (?:next _|meeting|standup|review|launch|call)`,
);

export const REQUEST = anyOf(
  '(?:can|could|would|will) you|(?:can|could|shall) we|(?:can|could|may) i (?:have|get|ask)|please|let us',
  '(?:i|we) (?:really |do |will |would |just |also |still )?(?:need|want|expect|ask|request)(?! to (?:say|thank|be))|(?:i|we) (?:also )?would (?:also |really |still |just |now )?(?:like|love|appreciate)|(?:i am|we are) asking|my (?:ask|request)',
  'you (?:will )?(?:need|have) to|are you (?:able|willing|ok|happy) to|would (?:it be possible|help if)|from now on|going forward|next time|in future|make sure|^need',
  '(?:has|have|needs?) to (?:be|happen|go|get)|must(?! have| be (?:hard|tough|frustrating))|(?:is|are) (?:now )?(?:required|mandatory)|mind [a-z ]{2,12}ing|any chance (?:you|we|of)|(?:needs|gets) (?:a|an|the|checking)',
  IMPERATIVE,
);

export const ALTERNATIVE = anyOf(
  'instead|alternativ*|options?|another (?:way|route|idea)|(?:what|how) about|what if|in the meantime|meanwhile|middle ground|compromise|workaround|fallback|plan b|either ~ or',
  'what (?:i|we) (?:can|could)|(?:i|we|you) (?:can|could)(?! not| see| tell| understand| imagine| hear) _|(?:i am|we are) (?:happy|able|glad|willing) to|happy to|(?:i|we) (?:would )?(?:offer|suggest|propose)',
  'or (?:we|i|you)|(?:could|can) we|why (?:not|do not we)|would ~ (?:work|help)|rather than|^but (?:i|we) will',
  'let us (?:try|trial|pilot|(?:start|begin) (?:with|small)) (?!to |harder|again)_',
);

export const RECOMMENDATION = anyOf(
  'recommend*|(?:i|we) (?:would |strongly )?(?:suggest|propose|advise|vote|favou?r|prefer|choose|pick)|my (?:advice|suggestion|proposal|call|vote|pick|view|take|preference|decision|choice|plan)',
  `we (?:should|need to|ought to|must)|you should|i would (?:not |rather |say )?(?:${ACTION}|back|launch|stick|delay|buy|hire|fund|switch|prioriti[sz]e)|let us|i (?:think|say|believe) we|go(?:ing)? with`,
  '(?:best|better|right|safer|safest) (?:option|choice|move|call|bet|route|way|path)|(?:i|we) have (?:decided|chosen)|(?:we are|i am) (?:going to|choosing|picking)|we will|i want (?:us )?to|i am (?:asking|proposing|suggesting)',
  IMPERATIVE,
);

export const REASON = anyOf(
  'because|since|due to|given|reasons?|(?:that|which|this) is why|therefore|in order to|that way|this way|otherwise|thanks to|driven by|based on|caused by',
  '_ , so (?!far|much|many|long|to speak|be it|what|thanks?|sorry|please|yes|yeah|anyway)_ _ _',
  'so (?:that|we|i|you|it|they|he|she|the|there|nobody|no|everyone|our|your|let|people)|so _ (?:can|could|will|is|are|has|have|do|does|gets?)|(?<!\\b(?:such|soon|long|well|much|far) )as (?:it|we|they|the|this|that|there|i)',
  '(?:which|that|this|it) (?:would |will )?(?:means?|meant|gives?|lets?|keeps?|saves?|protects?|avoids?|costs?)|to (?:avoid|protect|prevent|keep|make sure|ensure|save|reduce)',
);

export const TRADEOFF = anyOf(
  'trade ?offs?|trad(?:e|ing)|downside*|drawback*|the (?:catch|cost|price|risk) (?:is|of)|at the (?:cost|expense|price) of|in (?:exchange|return)|(?:give|gives|giving) up|sacrific*|versus|vs|on the other hand|swap*',
  'not (?:do |have |get )?both|either ~ or|instead of|rather than|comes? (?:off|out)|(?:we|i) (?:would |will )?accept|worth (?:it|the)',
  '(?:but|though|although|however|means?|if|while)(?: [a-z0-9,.:]+){0,12} (?:costs?|los(?:e|es|ing)|slips?|slower|longer|later|less|fewer|waits?|waiting|delay*|drop*|risk*|push*|moves?|moving|miss*|extra|paus*|pay*)',
  '(?:costs?|lose|slips?|slower|longer|later|waits?|delay*|drop*|more)(?: [a-z0-9,.:]+){0,8} (?:but|so that|to (?:get|keep|protect|gain|make room))',
);

export const UNCERTAINTY = anyOf(
  'not (?:yet |[a-z]+ly |# percent )?(?:know|known|sure|certain|clear|confirmed|proven|tested|verified|checked)|can not (?:yet )?(?:say|tell|confirm|rule|be sure|promise|guarantee)|not ~ yet',
  'uncertain*|unknowns?|unclear|unconfirmed|unproven|untested|unsure|assum*|estimat*|confiden(?:t|ce)|(?:un)?likely|chance (?:of|that|it|we)|odds|caveat|provisional|preliminary|margin of error',
  'best (?:guess|case)|worst case|give or take|plus or minus|between # ~ and #|# to #|range|roughly|depend(?:s|ing)|too (?:early|soon|small) to|small sample|open question',
  'still (?:checking|investigating|waiting|confirming|looking|working out|need to)|(?:could|may|might) (?:still |not )?(?:change|be|slip|move|vary|hold)|(?:a|the|main|biggest) risk',
);

export const CONDITION = anyOf(
  'if (?!possible|that (?:is ok|makes sense|helps)|you (?:want|like|have any|need any|do not mind|get a chance))(?:, )?_|unless|provided|providing|(?:as|so) long as|on (?:the |1 )?condition|subject to|contingent|depend(?:s|ing) on|assuming',
  'only (?:when|after|once|with)|once (?!again|more|a )_|until|in (?:return|exchange)|as soon as (?!possible)_|^should (?:it|the|that|they)',
);

const ROLE_ACTION =
  '(?:help|support|assist|coach|mentor|train|teach|guide|coordinate|manage|oversee|monitor|investigate|chair|host|shadow|drive|organi[sz]e)';
const DUTY = `(?:will|is going to|are going to|can|to) (?:_ )?(?:${ACTION}|be)`;
export const OWNER = anyOf(
  `(?:i|you|he|she) will(?! not)|i am (?:going to|on it|taking|handling)|i can ${ACTION}|(?:can|could|will|would) you`,
  `(?<![a-z0-9])(?!(?:we|it|that|this|they|there|someone|somebody|anyone|everyone|people|team|things|which|who|and)(?: |$))[a-z]+ (?:will|is going to) (?:also |then |now )?(?:${ACTION}|${ROLE_ACTION})`,
  `(?<!\\b(?:someone|somebody|nobody|who|my|our|your|their|should) )(?:owns?|owning)|owner|owned by|responsible for|accountable|in charge|(?:is|are) (?:leading|handling|taking|running)|leave (?:it|that) (?:with|to) me|(?:is|are) (?:yours|mine)|(?:asked|ask|need|want|like) (?!someone|somebody|us)_ ${DUTY}|assign*`,
);

export const NEXT_STEP = anyOf(
  `(?:i|we) (?:will|am going to|are going to|can|could) (?:then |also |now |first )?${ACTION}|(?:i|we) will (?!not|see|be|try)_|let (?:us|me) (?!see|know|hope)_`,
  `(?:can|could|shall|should) (?:we|i)|(?:can|could|would|will) you ${ACTION}|next steps?|first step|follow up|check in|catch up|how about|why do not we|i (?:suggest|propose)|please ${ACTION}`,
  `_ will ${ACTION}|(?:i am|we are) (?:sending|booking|setting|calling|putting|scheduling)|would like (?:us |you )?to ${ACTION}|(?:next time|from now on) ~ (?:i|we) ${ACTION}|, (?:i|we) ${ACTION} you`,
  IMPERATIVE,
);

export const OWNERSHIP = anyOf(
  '(?:my|our) (?:own )?(?:mistake|fault|error|bad|miss|oversight|responsibility|call|decision|failure|apolog*)|(?:is|was|are) (?:all )?(?:on (?:me|us)|mine|down to me)|the (?:mistake|error|fault) was ours',
  '(?:i|we) (?:will |fully )?(?:own|take (?:full )?(?:responsibility|ownership|the blame))|i am (?:responsible|accountable)|(?:i|we) (?:should|ought to|could) (?:not )?have|(?:i|we) (?:was|were) (?:wrong|late|unclear|too|not clear)',
  '(?:i|we) (?:have )?(?:missed|forgot|failed|overlooked|underestimated|mis[a-z]+|messed|screwed|dropped|caused|broke|skipped|rushed|let you|got (?:_ ){1,3}wrong|made (?:a|an|the|that) (?:_ )?(?:mistake|error|call)|sent the wrong)',
  '(?:i|i(?: _){1,8} and) (?:did not|never) (?:check|tell|flag|ask|give|make|explain|catch|test|share|warn|raise|say)|(?:i|we) apologi[sz]e|sorry (?:i|we|for|that (?:i|we)|about (?:that|the))|sorry , (?:i|that)|i am (?:so |really )?sorry$',
);

export const FIRMNESS = anyOf(
  '(?:i|we) (?:still |really |just )?(?:can|will|could|would) not(?! (?:wait|thank|believe|know|see|tell|say|mind|worry))|(?:i am|we are) not (?:able|going|willing|prepared|comfortable|ready|[a-z]+ing)|unable to',
  '^no(?= ,|$| i| we)|(?:answer is|say|saying|still|it is a|that is a) no|have to (?:decline|pass)|non negotiable|not (?:negotiable|possible|an option|something (?:i|we)|changing|moving|up for|going to (?:work|happen|change))',
  'stands?|stays?|remains?|unchanged|(?:stick|sticking|stand|standing) (?:to|with|by)|(?:am|are|will) (?:keep|hold)*|still (?:need*|has to|have to|think|expect|recommend|want|appl*|matters|must|due)|is (?:firm|fixed|final)',
  '(?:does|will|can) not (?:change|move|work|fit|go|happen|ship)|(?:my|our|the) (?:limit|floor|final)|(?:most|best|lowest|earliest) (?:i|we) can|(?:i|we) can only|(?:has|have|needs) to (?:stay|stop|be|wait|change)|^but (?:i|we) (?:do )?need',
);

export const CHECK = anyOf(
  '(?:does|would|will|can) (?:that|this|it|_|the _|that _) (?:_ )?(?:work|sound|suit|seem|fit|make sense|match)(?= ?\\?|$| for| to| with| ok| fair| right| good| reasonable| like| you| doable)(?<!(?:that|this|it) will work)',
  '(?:is|would) (?:that|this|it|_) (?:be )?(?:ok|fair|right|alright|doable|workable|realistic|acceptable|reasonable|clear|a deal|something you)(?= ?\\?|$| for| with| to| can)(?<!(?:that|this|it) (?:is|would) .{1,30})',
  '^(?:is|does|would) (?:that|this) _|how (?:does|would) (?:that|this|it)|what do you (?:think|say|reckon|make)|how do you (?:feel|see)|sounds? (?:good|ok|fair|right|reasonable) \\?|^sound _|work for you',
  '(?:do|can|could|would) (?:you|we) (?:all |both )?(?:agree|commit|confirm|live with|accept|sign up)|are (?:you|we) (?:both |all )?(?:ok|good|happy|agreed|aligned|comfortable|on board|in|with me|up for|on the same)|you (?:ok|happy|good) with',
  '(?:agreed?|deal|ok|fair|right|yes|alright|thoughts|fair enough|make sense) \\?|(?:have|did) i (?:got|get|miss*|underst*)|(?:am i|have i) miss*|any (?:concerns|objections)|(?:tell me|let me know|shout|say) if|correct me|(?:play|say|read) (?:it|that) back|can you do that|please confirm',
);

export const CREDIT = anyOf(
  'thanks?(?! but| in advance)|grateful|appreciat*|credit|kudos|well done|hats off|shout ?out|congrat*|proud of|impress*|props|down to you|because of you|you went (?:above|out of)',
  '(?:great|good|nice|excellent|strong|solid|brilliant|fantastic|careful|thorough|hard|smart|sharp) (?:work|job|catch|call|idea|effort|analysis|thinking|draft|start|instinct|spot)',
  '(?:you|she|he|they) (?:have |really )?(?:did (?:a |really |so )?(?:well|great|good)|nailed|saved|caught|spotted|handled|built|led|solved|earned|deserve*|worked (?:so |really )?hard|put (?:in|a lot))',
  'your (?:_ ){1,3}(?:is|was|were|are|has been) (?:really |very |so )?(?:great|good|strong|excellent|clear|solid|helpful|spot on|thorough)|(?:your|her|his|their|was _) idea|i (?:really )?(?:liked?|loved?|value) (?:how|the|your|that|what)|made (?:a|the) (?:real |big )?difference|(?:was|is) (?:_ )?who|deserves?',
);

/** Stock phrases that have the form of a move and none of its content. */
export const FILLER = anyOf(
  '(?:please |can you |could you |you need to |i need you to |let us |(?:i|we) will )?(?:just |try to )?(?:be (?:more |a bit more )?(?:careful|mindful|proactive|professional|aware|better)|do (?:better|your best)|try harder|step (?:it )?up|sort it out|work harder|keep it up)(?: (?:with|about|of)(?: _){1,6})?(?: in (?:the )?future| next time| going forward| from now on)?',
  '(?:let us |(?:i|we) (?:will|should|can|need to) )?(?:circle back|touch base|leverage|synergi[sz]e|move the needle|keep (?:you (?:posted|updated|in the loop)|(?:it|that) in mind|an eye on)|look into (?:it|this|that)|figure (?:it|something) out|think about it)',
  '(?:an?|huge|big|real|great|negative|positive|drive|some) impact(?= ?,|$| on (?:things|everyone|the (?:team|business)))|(?:impact|affect)* (?:_$|the (?:team|business)$)|cost us$|caus* (?:some )?(?:issues|problems)$',
  'let me know if you (?:have|need) any*|thanks for (?:your )?(?:understanding|patience)',
);
