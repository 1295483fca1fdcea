import fc from 'fast-check';

import { createSubstringFinder } from './substringFinder';

test('finds the same items as a filter with includes', () => {
  const textsArbitrary = fc.array(fc.string({ unit: fc.constantFrom('a', 'b', '\n', '😀') }));
  const termArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '😀'), maxLength: 3 });

  const property = fc.property(textsArbitrary, termArbitrary, (texts, term) => {
    const items = texts.map((text, index) => ({ text, index }));

    const matches = createSubstringFinder(items, ({ text }) => text)(term);

    expect(matches).toEqual(items.filter(({ text }) => text.includes(term)));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
