export type Form = 'base' | 'plural' | 'past' | 'ing';

function wordTable(pairs: string): Map<string, string> {
  return new Map(pairs.split(/\s+/).map((pair) => pair.split(':') as [string, string]));
}

const IRREGULAR_PAST = wordTable(
  `led:lead ran:run built:build rebuilt:rebuild wrote:write written:write rewrote:rewrite got:get
  rewritten:rewrite grew:grow grown:grow drove:drive gave:give given:give made:make took:take
  taught:teach brought:bring bought:buy sold:sell won:win kept:keep held:hold met:meet chose:choose
  spoke:speak drew:draw redrew:redraw oversaw:oversee overseen:oversee found:find sat:sit told:tell
  stood:stand said:say caught:catch did:do done:do went:go saw:see sent:send spent:spend dug:dig
  broke:break began:begin became:become struck:strike fought:fight laid:lay paid:pay fed:feed
  sped:speed shrank:shrink shrunk:shrink agreed:agree freed:free refereed:referee dealt:deal
  learnt:learn rose:rise fell:fall undertook:undertake overcame:overcome cowrote:write coled:lead
  rethought:rethink thought:think sought:seek heard:hear spun:spin swung:swing came:come rang:ring rode:ride lent:lend shown:show chosen:choose taken:take drawn:draw had:have`,
);

const VERB_OF_NOUN = wordTable(
  `reduction:reduce resolution:resolve analysis:analyze delivery:deliver supervision:supervise
  leadership:lead ownership:own oversight:oversee definition:define introduction:introduce
  preparation:prepare production:produce maintenance:maintain removal:remove renewal:renew
  identification:identify simplification:simplify mentorship:mentor execution:execute`,
);

/** One syllable that ends in one vowel and one consonant, where a final e makes another word. */
const SHORT = /^[^aeiouy]*[aeiouy][^aeiouwxy]$/;
const BRITISH = /^(.{3,}[iy])s(e[dsr]?|ing|ations?|ational)$|^(.{3,}o)u(r(?:s|ed|al)?)$/;

export function americanSpelling(word: string): string {
  const match = word.length > 5 ? BRITISH.exec(word) : null;
  if (!match) return word;
  return match[1] ? `${match[1]}z${match[2]}` : `${match[3]}${match[4]}`;
}

export function formOf(word: string): Form {
  if (IRREGULAR_PAST.has(word)) return 'past';
  if (word.length < 4) return 'base';
  if (word.endsWith('s')) return /[sui]s$/.test(word) && !/[kp]is$/.test(word) ? 'base' : 'plural';
  if (word.endsWith('ed')) return /[aeiouy].*[^e]ed$/.test(word) ? 'past' : 'base';
  return word.endsWith('ing') && /[aeiouy].*ing$/.test(word) ? 'ing' : 'base';
}

function trimEnding(base: string): string {
  if (base.length < 4) return base;
  const bare = base.slice(0, -1);
  const root = base.endsWith('e') && !bare.endsWith('e') && !SHORT.test(bare) ? bare : base;
  const last = root.length - 1;
  return last > 2 && root[last] === root[last - 1] && root[last] !== 'e' ? root.slice(0, -1) : root;
}

/** What all inflections of a word share. Derived words stay apart: a manager is not managing. */
export function stemOf(word: string, form: Form = formOf(word)): string {
  if (form === 'base') return trimEnding(word);
  const irregular = IRREGULAR_PAST.get(word);
  if (irregular) return trimEnding(irregular);
  if (word.length > 4 && (word.endsWith('ies') || word.endsWith('ied'))) {
    return `${word.slice(0, -3)}y`;
  }
  if (form === 'plural') return trimEnding(word.slice(0, -1));
  const root = word.slice(0, form === 'past' ? -2 : -3);
  return SHORT.test(root) ? `${root}e` : trimEnding(root);
}

/** The stems of the verbs that a noun may stand for, as in "negotiation of". */
export function verbStemsOf(noun: string): string[] {
  const listed = VERB_OF_NOUN.get(noun);
  if (listed) return [stemOf(listed)];
  if (noun.endsWith('ation')) return [noun.slice(0, -3), noun.slice(0, -5)];
  if (noun.endsWith('ment')) return [stemOf(noun.slice(0, -4))];
  return noun.endsWith('tion') ? [noun.slice(0, -3)] : [];
}

/** A pattern's word matches all its inflections, unless it is inflected itself. */
export function patternKey(word: string): string {
  const spelled = americanSpelling(word);
  return formOf(spelled) === 'base' ? stemOf(spelled, 'base') : spelled;
}
