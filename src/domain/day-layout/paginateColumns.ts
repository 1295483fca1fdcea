import { sumBy } from 'remeda';

function fillPages<Column extends { minWidth: number }>(
  columns: readonly Column[],
  pageWidth: number,
  maxColumnCount: number,
): Column[][] {
  const pages: Column[][] = [];
  for (const column of columns) {
    const page = pages.at(-1);
    const hasRoom =
      page !== undefined &&
      page.length < maxColumnCount &&
      sumBy([...page, column], ({ minWidth }) => minWidth) <= pageWidth;
    if (hasRoom) page.push(column);
    else pages.push([column]);
  }
  return pages;
}

/** Splits `columns` evenly into pages that fit `pageWidth`: four give 2 and 2, not 3 and 1. */
export function paginateColumns<Column extends { minWidth: number }>(
  columns: readonly Column[],
  pageWidth: number,
): Column[][] {
  const pageCount = fillPages(columns, pageWidth, columns.length).length;
  return fillPages(columns, pageWidth, Math.ceil(columns.length / pageCount));
}
