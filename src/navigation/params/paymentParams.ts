export type PaymentParams = {
  Payments: { startDate?: string; deskFileId?: string } | undefined;
  PaymentEditor: { paymentId?: string; deskFileId?: string; quoteId?: string } | undefined;
  Receipt: { paymentId: string };
  DaySheet: { date: string };
};
