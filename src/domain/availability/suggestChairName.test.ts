import { buildChair } from '../../../test/support/builders';

import { DEFAULT_CHAIR } from './chairs';
import { suggestChairName } from './suggestChairName';

test.each([
  ['Hygiene', 'Chair 3'],
  ['Chair 3', 'Chair 4'],
])('with a second chair named %s suggests %s', (name, expectedName) => {
  expect(suggestChairName([DEFAULT_CHAIR, buildChair({ name })])).toBe(expectedName);
});
