export type SpreadsheetParams = {
  Import: undefined;
  Export: undefined;
};
