import type { Form } from '@career/rules/content/form';
import type { ChoiceItem } from '@career/rules/content/playable';

const DIGITS_PER_OPTION = 3;

/** The indexes of the choices in screen order. Options are shuffled; a script keeps its order. */
export function shownChoices(item: ChoiceItem, form: Form, attemptId: string): number[] {
  if (item.type === 'spot_gap') return item.lines.map((_, index) => index);
  // The id's first twelve digits are random and stored, so a resumed item looks the same.
  const digits = attemptId.replace('-', '');
  const rank = (index: number): number =>
    parseInt(digits.slice(index * DIGITS_PER_OPTION, (index + 1) * DIGITS_PER_OPTION), 16);
  const dropped = item.type === 'scenario' && form === 'easier' ? item.easier.dropOption : null;
  return item.options
    .map((_, index) => index)
    .filter((index) => index !== dropped)
    .sort((a, b) => rank(a) - rank(b));
}
