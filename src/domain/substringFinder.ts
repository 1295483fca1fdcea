/**
 * Returns a function that finds, in their order, the items whose text contains `term`. The term must
 * have no line break. One native search of the joined texts is several times faster
 * on an interpreter than a call per item.
 */
export function createSubstringFinder<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (term: string) => Item[] {
  const texts = items.map(getText);
  const joinedText = texts.join('\n');
  let joinedLength = 0;
  const endOffsets = texts.map((text) => (joinedLength += text.length + 1));

  return (term) => {
    const matches: Item[] = [];
    let matchOffset = joinedText.indexOf(term);
    for (let itemIndex = 0; matchOffset !== -1; itemIndex += 1) {
      const endOffset = endOffsets[itemIndex] ?? Infinity;
      if (endOffset <= matchOffset) continue;
      const item = items[itemIndex];
      if (item === undefined) break;
      matches.push(item);
      matchOffset = joinedText.indexOf(term, endOffset);
    }
    return matches;
  };
}
