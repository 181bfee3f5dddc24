import { formatPath, traceEllipse, traceRectangle } from './shapes';

export type TreeTracer = (x: number, baseY: number, height: number) => string;

export function traceConifer(x: number, baseY: number, height: number): string {
  const unit = height / 10;
  return formatPath`M${x} ${baseY - height}l${1.5 * unit} ${3.6 * unit}h${-0.7 * unit}l${1.4 * unit} ${3 * unit}h${-0.8 * unit}l${1.5 * unit} ${3.4 * unit}h${-5.8 * unit}l${1.5 * unit} ${-3.4 * unit}h${-0.8 * unit}l${1.4 * unit} ${-3 * unit}h${-0.7 * unit}Z`;
}

export function traceBush(x: number, baseY: number, height: number): string {
  return (
    traceEllipse(x, baseY - height * 0.5, height * 0.5) +
    traceEllipse(x - height * 0.42, baseY - height * 0.2, height * 0.36) +
    traceEllipse(x + height * 0.42, baseY - height * 0.24, height * 0.4)
  );
}

export function traceBroadleaf(x: number, baseY: number, height: number): string {
  return (
    traceRectangle(x, baseY, height * 0.08, height * 0.5) +
    traceBush(x, baseY - height * 0.4, height * 0.6)
  );
}

export function traceCypress(x: number, baseY: number, height: number): string {
  const radius = height * 0.2;
  return formatPath`M${x - radius / 3} ${baseY}Q${x - radius} ${baseY - height * 0.35} ${x} ${baseY - height}Q${x + radius} ${baseY - height * 0.35} ${x + radius / 3} ${baseY}Z`;
}

export function traceStonePine(x: number, baseY: number, height: number): string {
  const unit = height / 10;
  return (
    formatPath`M${x - 0.5 * unit} ${baseY}l${0.3 * unit} ${-4.5 * unit}l${-2 * unit} ${-2.5 * unit}h${0.6 * unit}l${1.7 * unit} ${1.8 * unit}l${1.5 * unit} ${-1.8 * unit}h${0.6 * unit}l${-1.8 * unit} ${2.5 * unit}V${baseY}Z` +
    traceEllipse(x, baseY - 8.3 * unit, 3.4 * unit, 1.7 * unit) +
    traceEllipse(x, baseY - 7.6 * unit, 5.2 * unit, 1.1 * unit)
  );
}
