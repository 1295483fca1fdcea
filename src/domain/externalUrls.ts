export type MobilePlatform = 'ios' | 'android';

function toDialString(phone: string): string {
  // In "+44 (0)20 …" the trunk prefix is not dialed.
  return phone.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export function buildCallUrl(phone: string): string {
  return `tel:${toDialString(phone)}`;
}

export function buildTextMessageUrl(phone: string, body: string, platform: MobilePlatform): string {
  const url = `sms:${toDialString(phone)}`;
  if (body === '') return url;
  return `${url}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

export function buildMapsUrl(address: string, platform: MobilePlatform): string {
  return `${platform === 'ios' ? 'maps' : 'geo'}:0,0?q=${encodeURIComponent(address)}`;
}
