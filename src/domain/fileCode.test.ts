import { createFileCodeGenerator } from './fileCode';

test.each([
  [[], 'A-0001'],
  [['A-0099'], 'A-0100'],
  [['999'], '1000'],
  [['P7/x', 'P10/x'], 'P11/x'],
  [['B-1', 'B-2', 'Z-900'], 'B-3'],
  [['SMITH'], 'A-0001'],
  [['9'.repeat(20), 'a-0001'], 'A-0002'],
])('after %j, generates %s', (existingCodes, expected) => {
  expect(createFileCodeGenerator(existingCodes)()).toBe(expected);
});

test('generates consecutive codes', () => {
  const generateCode = createFileCodeGenerator(['A-8']);

  expect([generateCode(), generateCode()]).toEqual(['A-9', 'A-10']);
});
