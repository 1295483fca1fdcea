import fc from 'fast-check';

import { createSortedIndex } from './sortedIndex';

interface Item {
  id: number;
  rank: number;
}

const compareItems = (first: Item, second: Item) =>
  first.rank - second.rank || first.id - second.id;
const isIndexed = ({ rank }: Item) => rank > 0;

// A null rank removes the item. A step of more than 50 changes takes the bulk path.
const stepArbitrary = fc.record({
  changes: fc.uniqueArray(fc.record({ id: fc.nat(150), rank: fc.option(fc.nat(5)) }), {
    selector: ({ id }) => id,
    maxLength: 80,
    size: 'max',
  }),
  isRead: fc.boolean(),
});

test('agrees with a full sort after any sequence of small and bulk changes', () => {
  const property = fc.property(fc.array(stepArbitrary), (steps) => {
    const index = createSortedIndex(compareItems, isIndexed);
    const itemsById = new Map<number, Item>();
    for (const { changes, isRead } of steps) {
      const removed = changes.flatMap(({ id }) => itemsById.get(id) ?? []);
      const added = changes.flatMap(({ id, rank }) => (rank === null ? [] : { id, rank }));
      for (const { id } of removed) itemsById.delete(id);
      for (const item of added) itemsById.set(item.id, item);

      index.applyChanges(removed, added);

      const expectedItems = [...itemsById.values()].filter(isIndexed).sort(compareItems);
      if (isRead) expect(index.getItems()).toEqual(expectedItems);
    }
  });

  fc.assert(property, { seed: 1 });
});
