import { QuoteDetailScreen } from '../../features/quotes/QuoteDetailScreen';
import { QuoteEditorScreen } from '../../features/quotes/QuoteEditorScreen';
import { QuotesScreen } from '../../features/quotes/QuotesScreen';
import type { QuoteParams } from '../../navigation/params/quoteParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const quoteScreens: ScreenRegistry<keyof QuoteParams> = {
  Quotes: { component: QuotesScreen },
  QuoteDetail: { component: QuoteDetailScreen },
  QuoteEditor: { component: QuoteEditorScreen, isEditor: true },
};
