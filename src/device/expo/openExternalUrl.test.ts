import { Linking } from 'react-native';

import { openExternalUrl } from './openExternalUrl';

const url = 'tel:2025550142';
const linkingError = new Error('Unable to open URL');

test('returns true when the URL opens, even if canOpenURL is false', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  expect(await openExternalUrl(url)).toBe(true);
});

test.each([true, false])('returns %s from canOpenURL when openURL rejects', async (canOpen) => {
  jest.mocked(Linking.openURL).mockRejectedValue(linkingError);
  jest.mocked(Linking.canOpenURL).mockResolvedValue(canOpen);

  expect(await openExternalUrl(url)).toBe(canOpen);
});

test('returns false when both calls reject', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(linkingError);
  jest.mocked(Linking.canOpenURL).mockRejectedValue(linkingError);

  expect(await openExternalUrl(url)).toBe(false);
});
