import type { Item } from '@career/rules/content/item';
import type { Catalog } from '../catalog';
import type { Fault, Place } from '../fault';
import { fileOf } from '../layout';

export interface PlacedItem<Kind extends Item = Item> extends Place {
  item: Kind;
}

export interface PlacedText extends Place {
  text: string;
}

function placeAll(file: string, field: string, items: Item[]): PlacedItem[] {
  return items.map((item, index) => ({ file, field: `${field}[${index}]`, item }));
}

export function placedItems({ lessons, starters, boosters }: Catalog): PlacedItem[] {
  return [
    ...[...lessons.values()].flatMap(({ id, items, questions }) => [
      ...placeAll(fileOf('lessons', id), 'items', items),
      ...placeAll(fileOf('lessons', id), 'questions', questions),
    ]),
    ...[...starters].flatMap(([id, items]) => placeAll(fileOf('starters', id), 'questions', items)),
    ...boosters.flatMap(({ id, items }) => placeAll(fileOf('boosters', id), 'items', items)),
  ];
}

export function ofType<Type extends Item['type']>(
  items: PlacedItem[],
  ...types: Type[]
): PlacedItem<Extract<Item, { type: Type }>>[] {
  return items.filter((placed): placed is PlacedItem<Extract<Item, { type: Type }>> =>
    (types as string[]).includes(placed.item.type),
  );
}

export function within(parent: Place, field: string): Place {
  return { file: parent.file, field: parent.field ? `${parent.field}.${field}` : field };
}

export function faultAt({ file, field }: Place, message: string): Fault {
  return { file, field, message };
}

/** Every string in a value, however deep. */
export function textsIn(value: unknown, place: Place): PlacedText[] {
  const { file, field } = place;
  if (typeof value === 'string') return [{ file, field, text: value }];
  if (Array.isArray(value)) {
    return value.flatMap((entry, index) => textsIn(entry, { file, field: `${field}[${index}]` }));
  }
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, entry]) => textsIn(entry, within(place, key)));
}
