// Control characters, directional marks and zero-width spaces, which arrive with pasted or imported
// text. The zero-width joiner and non-joiner are not listed: emoji and Persian need them.
const INVISIBLE_MARKS =
  /[\u0000-\u0008\u000E-\u001F\u007F\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

// The code point of 0 in the Arabic-Indic, Persian, Indic, Thai, Lao, Tibetan, Myanmar, Khmer and
// fullwidth digit blocks.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0xff10,
];

/** Removes invisible marks and outer whitespace, and normalizes line endings and accents. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_MARKS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Replaces the decimal digits of other scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\uFF19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Also replaces the typographic spaces and hyphens that contact apps put in a phone number. */
export function cleanPhone(text: string): string {
  return normalizeDigits(cleanText(text))
    .replace(/\s/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
