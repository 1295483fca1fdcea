export type QuoteParams = {
  Quotes: { filter?: 'Open'; deskFileId?: string } | undefined;
  QuoteDetail: { quoteId: string };
  QuoteEditor: { quoteId?: string; deskFileId?: string } | undefined;
};
