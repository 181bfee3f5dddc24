/** HTML whose interpolated text is already escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

type MarkupValue = Markup | string | number | false | null | undefined | readonly MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value other than `Markup`. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}
