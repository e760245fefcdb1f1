import { accepted, refused } from '../faults';

import { itemId } from './ids';
import { indexItems } from './itemIndex';
import { itemName } from './items';

import type { Parsed } from '../faults';
import type { ItemRef } from './types';

/** For each of the `typed` names, gives the known item that it means, or the name if it is new. */
export function itemResolver(
  published: ItemRef[],
  typed: ItemRef[],
): (name: ItemRef) => Parsed<string> {
  const index = indexItems(published);
  const firstUses = new Map<string, ItemRef>();
  typed.forEach(ref => firstUses.set(ref.item, firstUses.get(ref.item) ?? ref));
  // A new item that is typed both with and without its marks takes the spelling that has them.
  const fullestFirst = [...firstUses.values()]
    .map(ref => ({ ref, length: itemId(ref.item).length }))
    .sort((a, b) => b.length - a.length);
  for (const { ref } of fullestFirst) {
    if (index.find(ref.item).length === 0) {
      index.add(ref);
    }
  }
  const meanings = new Map([...firstUses.keys()].map(name => [name, index.find(name)]));

  return ({ category, item: text }) => {
    const found = meanings.get(text) ?? [];
    if (found.length > 1) {
      const names = found.map(({ item }) => itemName(item, 'vi')).join(', ');
      return refused('prices.fault.ambiguousItem', { text, names });
    }
    return found[0]?.category === category
      ? accepted(found[0].item)
      : refused('prices.fault.otherCategory', { text });
  };
}
