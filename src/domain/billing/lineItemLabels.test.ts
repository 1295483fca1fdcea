import { joinLabelsAsTitle } from './lineItemLabels';

test.each([
  [[], ''],
  [['Crown', ' ', 'Filling', 'Crown '], 'Crown, Filling'],
  [['x'.repeat(80), 'Crown'], `${'x'.repeat(79)}…`],
])('joins the labels %j as the title %p', (labels, expected) => {
  expect(joinLabelsAsTitle(labels)).toBe(expected);
});
