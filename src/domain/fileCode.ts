import Big from 'big.js';
import { firstBy, groupBy, values } from 'remeda';

import { MAX_FILE_CODE_LENGTH } from './schemas/fields';

interface NumberedCode {
  prefix: string;
  digits: string;
  suffix: string;
}

const DEFAULT_PATTERN: NumberedCode = { prefix: 'A-', digits: '0000', suffix: '' };

/** Two file codes are duplicates if their keys are equal. */
export function getFileCodeKey(fileCode: string): string {
  return fileCode.toLowerCase();
}

/**
 * Pads each number, so that comparing the keys as strings puts `A-2` before `A-10`. Only duplicate
 * codes have equal sort keys: the length of a number distinguishes `A-2` from `A-02`.
 */
export function getFileCodeSortKey(fileCode: string): string {
  return getFileCodeKey(fileCode).replace(
    /\d+/g,
    (digits) => digits.padStart(MAX_FILE_CODE_LENGTH, '0') + digits.length,
  );
}

function parseNumberedCode(fileCode: string): NumberedCode | null {
  const [, prefix = '', digits, suffix = ''] = /^(.*?)(\d+)(\D*)$/.exec(fileCode) ?? [];
  return digits === undefined ? null : { prefix, digits, suffix };
}

function formatNumberedCode({ prefix, digits, suffix }: NumberedCode): string {
  return `${prefix}${digits}${suffix}`;
}

function incrementCode(code: NumberedCode): NumberedCode {
  const digits = new Big(code.digits).plus(1).toFixed().padStart(code.digits.length, '0');
  const nextCode = { ...code, digits };
  const isTooLong = formatNumberedCode(nextCode).length > MAX_FILE_CODE_LENGTH;
  return isTooLong ? incrementCode(DEFAULT_PATTERN) : nextCode;
}

function findHighestCodeOfCommonestPattern(fileCodes: readonly string[]): NumberedCode | undefined {
  const codes = fileCodes.map(parseNumberedCode).filter((code) => code !== null);
  const patterns = groupBy(codes, ({ prefix, suffix }) => getFileCodeKey(`${prefix}0${suffix}`));
  const commonestPattern = firstBy(values(patterns), [(group) => group.length, 'desc']);
  return commonestPattern && firstBy(commonestPattern, [({ digits }) => Number(digits), 'desc']);
}

/** Returns a function that generates unused codes in the commonest pattern of `existingCodes`. */
export function createFileCodeGenerator(existingCodes: readonly string[]): () => string {
  const usedKeys = new Set(existingCodes.map(getFileCodeKey));
  let code = findHighestCodeOfCommonestPattern(existingCodes) ?? DEFAULT_PATTERN;
  return () => {
    do {
      code = incrementCode(code);
    } while (usedKeys.has(getFileCodeKey(formatNumberedCode(code))));
    return formatNumberedCode(code);
  };
}
