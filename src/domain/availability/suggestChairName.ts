import type { ChairList } from './chairs';

/** Returns the first unused `Chair <n>`, where n is greater than the number of chairs. */
export function suggestChairName(chairs: ChairList): string {
  const usedNames = new Set(chairs.map(({ name }) => name));
  let chairNumber = chairs.length + 1;
  while (usedNames.has(`Chair ${chairNumber}`)) chairNumber += 1;
  return `Chair ${chairNumber}`;
}
