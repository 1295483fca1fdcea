export const MAX_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;

/** The header is one of this many non-blank rows at the start of a file. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const SPLIT_ADVICE = 'Split it into smaller CSV files and import them one at a time.';

export const BYTE_LIMIT_MESSAGE = `The file is larger than 20 MB. ${SPLIT_ADVICE}`;
export const ROW_LIMIT_MESSAGE = `The file has more than 50,000 rows. ${SPLIT_ADVICE}`;
