const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export interface Html {
  readonly source: string;
}

export type HtmlValue = Html | string | number | null | undefined | false | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string, so users' text never becomes markup. */
export function markup(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { source: strings.map((part, index) => part + renderValue(values[index])).join('') };
}
