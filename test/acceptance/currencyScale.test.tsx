import { screen } from '@testing-library/react-native';
import { unique } from 'remeda';

import type { Locale } from '../../src/domain/format/locale';
import { toMoney } from '../../src/domain/money';
import { buildPayment, buildQuote, buildQuoteLine } from '../support/builders';
import { extractText } from '../support/documents';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const DOCUMENT_PATHS = [
  ['Quotes', 'Crown quote'],
  ['Payments', 'Day sheet'],
  ['Payments', 'No desk file', 'Receipt'],
].map((buttonNames) => ({ buttonNames }));

const OTHER_PATHS = [['Quotes'], ['Quotes', 'Crown quote', 'Edit'], ['Payments']].map(
  (buttonNames) => ({ buttonNames }),
);

async function openFromMore(buttonNames: string[], currencyCode = 'JPY', locale?: Partial<Locale>) {
  const app = await renderApp(
    {
      settings: { currencyCode },
      quotes: [buildQuote({ id: 'crown' })],
      quoteLines: [buildQuoteLine({ quoteId: 'crown', unitFee: toMoney('8000') })],
      payments: [buildPayment({ amount: toMoney('8000') })],
    },
    { locale },
  );
  await openTab('More');
  for (const name of buttonNames) await pressButton(name);
  return app;
}

function extractNonZeroAmounts(text: string) {
  return unique(text.match(/¥[1-9][\d,.]*/g) ?? []);
}

test.each([...DOCUMENT_PATHS, ...OTHER_PATHS])(
  'shows 8000 in JPY as ¥8,000 on the screen at $buttonNames',
  async ({ buttonNames }) => {
    await openFromMore(buttonNames);

    const texts = screen.getAllByText(/¥/).map(({ props }) => props.children);
    expect(extractNonZeroAmounts(texts.join(' '))).toEqual(['¥8,000']);
  },
);

test.each(DOCUMENT_PATHS)(
  'prints 8000 in JPY as ¥8,000 in the document at $buttonNames',
  async ({ buttonNames }) => {
    const { adapters } = await openFromMore(buttonNames);

    await pressButton('Print');

    const text = extractText(adapters.printer.printHtml.mock.calls[0][0]);
    expect(extractNonZeroAmounts(text)).toEqual(['¥8,000']);
  },
);

test.each([
  { buttonNames: ['Quotes', 'Crown quote', 'Edit'], label: 'Unit fee of line 1' },
  { buttonNames: ['Payments', 'No desk file'], label: 'Amount' },
])('fills the field $label with 8000 in JPY without decimals', async ({ buttonNames, label }) => {
  await openFromMore(buttonNames);

  expect(screen.getByLabelText(label)).toHaveDisplayValue('8000');
});

test.each(DOCUMENT_PATHS)(
  'shows and prints the same German amount in EUR at $buttonNames',
  async ({ buttonNames }) => {
    const { adapters } = await openFromMore(buttonNames, 'EUR', {
      languageTag: 'de-DE',
      decimalSeparator: ',',
    });

    await pressButton('Print');

    expect(
      screen.getByLabelText(/^(Estimated total|Collected|Amount paid): 8\.000,00\s€$/),
    ).toBeOnTheScreen();
    expect(extractText(adapters.printer.printHtml.mock.calls[0][0])).toContain('8.000,00 €');
  },
);
