const LINE_MAX_LENGTH = 24;
const LINE_MAX_COUNT = 2;

/** SVG text does not wrap. A word longer than a line is split. */
export function wrapTitle(title: string): string[] {
  const linePattern = new RegExp(
    `\\S.{0,${LINE_MAX_LENGTH - 1}}(?= |$)|\\S{${LINE_MAX_LENGTH}}`,
    'gu',
  );
  const lines = title.replace(/\s+/g, ' ').match(linePattern) ?? [];
  return lines
    .slice(0, LINE_MAX_COUNT)
    .map((line, index) => (index === LINE_MAX_COUNT - 1 && lines[index + 1] ? `${line}…` : line));
}
