import fc from 'fast-check';
import { unescape } from 'html-escaper';

import { html, serializeHtml } from './html';

const textArbitrary = fc.string({ unit: fc.constantFrom(...`<>&"';#amp39 $\n`) });

test('escapes an interpolated string', () => {
  expect(serializeHtml(html`<b>${'<i>&</i>'}</b>`)).toBe('<b>&lt;i&gt;&amp;&lt;/i&gt;</b>');
});

test('does not escape a nested template a second time', () => {
  expect(serializeHtml(html`<p>${html`<b>${'&'}</b>`}</p>`)).toBe('<p><b>&amp;</b></p>');
});

test('escapes the strings of a nested array', () => {
  expect(serializeHtml(html`${['<', [html`<br />`, '>']]}`)).toBe('&lt;<br />&gt;');
});

test.each([false, null, undefined] as const)('renders nothing for %p', (value) => {
  expect(serializeHtml(html`<p>${value}</p>`)).toBe('<p></p>');
});

test('leaves no tag or attribute delimiter in any text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(serializeHtml(html`${text}`)).not.toMatch(/[<>"']/);
    }),
    { seed: 1 },
  );
});

test('loses no character of any text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(unescape(serializeHtml(html`${text}`))).toBe(text);
    }),
    { seed: 1 },
  );
});
