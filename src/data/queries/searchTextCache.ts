import { buildSearchText } from '../../domain/search';

/**
 * Returns a function that builds a record's search text once. Records are immutable, so an entry
 * is never stale. The text of an undefined record is empty.
 */
export function createSearchTextGetter<Item extends object>(
  getFields: (record: Item) => (string | null)[],
): (record: Item | undefined) => string {
  const textsByRecord = new WeakMap<Item, string>();
  return (record) => {
    if (!record) return '';
    let text = textsByRecord.get(record);
    if (text === undefined) {
      text = buildSearchText(...getFields(record));
      textsByRecord.set(record, text);
    }
    return text;
  };
}
