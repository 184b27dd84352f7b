import { normalise, wordsOf } from './text';

function wordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** The words that hold a sentence together. A list of keywords has few of them. */
export const GLUE = wordSet(`
  a an the this that these those i me my we us our you your he him his she her it they them their
  am is are was were be been being do does did have has had will would can could should may might
  must not no to of in on at by for from with about as into over before after until than if but so
  because when what which who how why where while there here let please any some all each both up
  out off just also then now very too yes ok more most other without`);

const IRREGULAR = new Map(
  `sent:send lost:lose loss:lose paid:pay spent:spend took:take taken:take made:make told:tell
  said:say broke:break broken:break wrote:write written:write spoke:speak spoken:speak left:leave
  kept:keep held:hold built:build bought:buy sold:sell ran:run went:go gave:give given:give
  found:find caught:catch chose:choose choice:choose saw:see seen:see heard:hear met:meet
  fell:fall rose:rise grew:grow growth:grow won:win felt:feel came:come got:get led:lead
  decision:decide analysis:analyse failure:fail twice:2 mon:monday tue:tuesday tues:tuesday
  wed:wednesday thu:thursday thur:thursday thurs:thursday fri:friday min:minute mins:minute
  hr:hour hrs:hour wk:week wks:week`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);

/** A light stemmer: it need only send a word's forms to the same string. */
export function stem(word: string): string {
  if (/^\d/.test(word)) return word.replace(/(?:st|nd|rd|th)$/, '');
  return (IRREGULAR.get(word) ?? word)
    .replace(/(?<=..)ie[sd]$/, 'y')
    .replace(/(?<=..[^su])s$/, '')
    .replace(/(?<=.{4})(?:ly|ment|ness)$/, '')
    .replace(
      /(?<=.{4}[ts])ion$|(?<=.{4}[vws])al$|(?<=.{3})ing$|(?<=..[^e])ed$|(?<=.ee)d$(?<!need|feed|speed)/,
      '',
    )
    .replace(/(?<=.{3})e$/, '')
    .replace(/(?<=.{3})[iy]z$/, 'is')
    .replace(/(?<=.{3})our$/, 'or')
    .replace(/([a-z])\1$/, '$1');
}

const SYNONYMS = `
  delay slip late overdue postpone defer, customer client user buyer, error mistake bug defect fault,
  cost expense spend, price fee, budget funding, revenue income, launch release ship rollout,
  fix repair resolve, check verify validate, test trial pilot experiment, manager boss supervisor,
  colleague teammate coworker peer, vendor supplier, staff employee worker, cut drop remove trim,
  reduce lower shrink, increase rise grow, stop halt pause, start begin, finish complete,
  worry concern afraid nervous anxious, frustrate annoy upset angry, choose pick decide,
  option alternative, goal target objective aim, data evidence, number figure, deck slide,
  talk chat conversation discuss speak, help support assist, redo rework rewrite rebuild,
  wrong incorrect inaccurate, miss skip omit, block stuck stall, approve signoff, cancel churn,
  tell inform notify, warn flag alert, outage downtime, problem issue trouble, sorry apologise apology,
  thanks appreciate grateful, quick fast, trust confidence credibility, workload capacity bandwidth,
  quit resign, hire recruit, pay salary wage, refund reimburse, private privately, risk danger,
  swap switch, phone ring telephone, bill invoice, coach mentor, doc document, spec specification, repeat recur`;

const HEADWORDS = new Map(
  SYNONYMS.split(',').flatMap((group) => {
    const stems = group.trim().split(' ').map(stem);
    return stems.map((member): [string, string] => [member, stems[0] ?? member]);
  }),
);

/** The same string for a word, its other forms and its workplace synonyms. */
export function conceptOf(word: string): string {
  const root = stem(word);
  return HEADWORDS.get(root) ?? root;
}

const ARTICLES = wordSet('a an the my our your their his her');

/** Articles and possessives are left out, so "the client's trust" is "client trust". */
export function conceptsOf(plain: string): string[] {
  return wordsOf(plain)
    .filter((word) => !ARTICLES.has(word))
    .map(conceptOf);
}

/** Words that fit any situation at work, and so say nothing of which one an answer is about. */
const GENERIC = new Set(
  conceptsOf(`and or work team time day week month today tomorrow monday tuesday wednesday thursday
  friday morning afternoon need want like know think see get got make take give go come say tell ask
  thing way good great well right next last first new help thanks sorry talk meeting plan sure
  really still only again back through understand hear mean happen keep put send look agree sound
  something anything one 1 2 3 end step move forward together problem start instead suggest
  recommend propose notice feel lot much own set try use check able going fair side every since hi
  year cost risk impact`),
);

export function topicsOf(text: string): Set<string> {
  const words = wordsOf(normalise(text)).filter((word) => !GLUE.has(word));
  return new Set(words.map(conceptOf).filter((concept) => !GENERIC.has(concept)));
}

const MAX_WORDS_INSIDE_FACT = 2;

function continuesAt(said: string[], from: number, [next, ...rest]: string[]): boolean {
  if (next === undefined) return true;
  return said
    .slice(from, from + MAX_WORDS_INSIDE_FACT + 1)
    .some((concept, gap) => concept === next && continuesAt(said, from + gap + 1, rest));
}

/** A phrase's words must come in order, with up to two other words between neighbours. */
export function mentions(plain: string, fact: string): boolean {
  const said = conceptsOf(plain);
  const [first, ...rest] = conceptsOf(normalise(fact));
  const closedUp = conceptOf(wordsOf(normalise(fact)).join(''));
  return said.some(
    (concept, at) => concept === closedUp || (concept === first && continuesAt(said, at + 1, rest)),
  );
}
