import { createGroupIndex } from './groupIndex';

const createLetterIndex = () =>
  createGroupIndex((word: string) => word[0], ['d1', 'b1', 'f1', 'd2']);

test.each([
  [undefined, undefined, ['b1', 'd1', 'd2', 'f1']],
  ['d', undefined, ['d1', 'd2', 'f1']],
  [undefined, 'd', ['b1', 'd1', 'd2']],
  ['c', 'e', ['d1', 'd2']],
  ['f', 'b', []],
])('lists the items from key %s through key %s', (minKey, maxKey, expectedItems) => {
  expect(createLetterIndex().listItems(minKey, maxKey)).toEqual(expectedItems);
});

test('lists an added key, and not a key that lost its last item', () => {
  const index = createLetterIndex();
  index.listKeys();

  index.applyChanges(['b1'], ['e1']);

  expect(index.listKeys()).toEqual(['d', 'e', 'f']);
});
