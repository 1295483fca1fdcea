import { escape } from 'html-escaper';

const MARKUP = Symbol('markup');

/** Markup in which all interpolated text is escaped. Only `html` can create it. */
export interface SafeHtml {
  readonly [MARKUP]: string;
}

export type HtmlValue = SafeHtml | string | false | null | undefined | HtmlValue[];

/** Escapes a string, joins an array, and returns nothing for false, null and undefined. */
export function serializeHtml(value: HtmlValue): string {
  if (!value) return '';
  if (typeof value === 'string') return escape(value);
  return Array.isArray(value) ? value.map(serializeHtml).join('') : value[MARKUP];
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return {
    [MARKUP]: literals.map((literal, index) => literal + serializeHtml(values[index])).join(''),
  };
}
