import { buildCallUrl, buildEmailUrl, buildMapsUrl, buildTextMessageUrl } from './externalUrls';

test.each([
  ['+1 (202) 555-0142', 'tel:+12025550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
])('dials %s as %s', (phone, expected) => {
  expect(buildCallUrl(phone)).toBe(expected);
});

test.each([
  ['ios', 'sms:5550142&body=A%20%26%20B%3F'],
  ['android', 'sms:5550142?body=A%20%26%20B%3F'],
] as const)('encodes a message body for %s', (platform, expected) => {
  expect(buildTextMessageUrl('555-0142', 'A & B?', platform)).toBe(expected);
});

test.each([
  ['ios', 'maps:0,0?q=1%20A%26B%20St%20%232'],
  ['android', 'geo:0,0?q=1%20A%26B%20St%20%232'],
] as const)('encodes an address for %s', (platform, expected) => {
  expect(buildMapsUrl('1 A&B St #2', platform)).toBe(expected);
});

test('encodes the characters of an email that would start a header', () => {
  expect(buildEmailUrl('a?cc=b@example.com')).toBe('mailto:a%3Fcc%3Db@example.com');
});
