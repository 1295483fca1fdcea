import { getCalendars, getLocales, Weekday, type Calendar, type Locale } from 'expo-localization';

import { DEFAULT_LOCALE } from '../../domain/format/locale';

import { getDeviceLocale } from './getDeviceLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

function mockDeviceSettings(locale: Partial<Locale>, calendar: Partial<Calendar>) {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
}

test("maps the phone's region settings", () => {
  mockDeviceSettings(
    { languageCode: 'pt', regionCode: 'BR', currencyCode: 'BRL', decimalSeparator: ',' },
    { uses24hourClock: true, firstWeekday: Weekday.SUNDAY },
  );

  expect(getDeviceLocale()).toEqual({
    languageTag: 'pt-BR',
    regionCode: 'BR',
    currencyCode: 'BRL',
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekdayIndex: 0,
  });
});

test('uses the defaults for the settings that the phone does not report', () => {
  mockDeviceSettings({}, {});

  expect(getDeviceLocale()).toEqual(DEFAULT_LOCALE);
});
