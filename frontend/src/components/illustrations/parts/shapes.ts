import { roundToTenth } from '@vadrouille/domain/math/round-to-tenth';

// Every closed shape winds clockwise, so that overlapping shapes in one path leave no hole.

export type Point = readonly [x: number, y: number];

/** Template tag for path data, which rounds each interpolated number. */
export function formatPath(commands: TemplateStringsArray, ...values: number[]): string {
  return values.reduce<string>(
    (path, value, index) => `${path}${roundToTenth(value)}${commands[index + 1]}`,
    commands[0] ?? '',
  );
}

export function tracePolygon(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => formatPath`${x} ${y}`).join('L')}Z`;
}

/** `x` is the centre and `baseY` the lower edge, as for every upright shape. */
export function traceRectangle(x: number, baseY: number, width: number, height: number): string {
  return formatPath`M${x - width / 2} ${baseY}v${-height}h${width}v${height}Z`;
}

export function traceTriangle(x: number, baseY: number, width: number, height: number): string {
  return formatPath`M${x - width / 2} ${baseY}L${x} ${baseY - height}L${x + width / 2} ${baseY}Z`;
}

export function traceArch(x: number, baseY: number, width: number, height: number): string {
  return formatPath`M${x - width / 2} ${baseY}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${baseY}Z`;
}

export function traceEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number = radiusX,
): string {
  return formatPath`M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 0 1 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 0 1 ${-2 * radiusX} 0Z`;
}

/** Concatenates one shape for each position from `start` to `end` inclusive. */
export function traceSeries(
  start: number,
  end: number,
  step: number,
  traceShape: (position: number) => string,
): string {
  let path = '';
  for (let position = start; position <= end; position += step) path += traceShape(position);
  return path;
}
