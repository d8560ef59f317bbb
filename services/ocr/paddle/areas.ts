import { dot, pointOn, seenFrom, type Axes } from '@warehouse/core/ocr/geometry';
import type { Point, Size } from '@warehouse/core/ocr/types';

/** A rectangle at any angle, in the pixels of the picture. */
export interface Area extends Axes, Size {}

/** One line of text. Until it is read, either end may be its start. */
export interface Region extends Area {
  /** How far the ends hang below the middle, as on a can. */
  sag: number;
}

export function contains(area: Area, point: Point): boolean {
  const { x, y } = seenFrom(area, point);
  return Math.abs(x) < area.width / 2 && Math.abs(y) < area.height / 2;
}

/** True when `other` is the same line, or a part of it. */
export function covers(line: Region, other: Region): boolean {
  const { x, y } = seenFrom(line, other.centre);
  return (
    Math.abs(x) + Math.max(0, other.width / 2 - line.height) < line.width / 2 &&
    Math.abs(y) < Math.min(line.height, other.height) / 2.5 &&
    line.height < 2.5 * other.height
  );
}

/** True when `other` is a piece of the line that was read crosswise, such as a colon on its side. */
export function coversCrosswise(line: Region, other: Region): boolean {
  return (
    Math.abs(dot(line.direction, other.direction)) < 0.5 &&
    other.width < Math.min(line.width, line.height) &&
    contains(line, other.centre)
  );
}

/** The two as one, if they are overlapping parts of a line. */
export function joined(line: Region, other: Region): Region | undefined {
  if (covers(line, other)) return line;
  const { x, y } = seenFrom(line, other.centre);
  const inLine =
    Math.abs(dot(line.direction, other.direction)) > 0.99 &&
    Math.abs(y) < 0.25 * line.height &&
    Math.abs(Math.log(other.height / line.height)) < 0.4;
  if (!inLine || Math.abs(x) > (line.width + other.width - line.height) / 2) return undefined;
  const start = Math.min(-line.width / 2, x - other.width / 2);
  const end = Math.max(line.width / 2, x + other.width / 2);
  return { ...line, centre: pointOn(line, { x: (start + end) / 2, y: y / 4 }), width: end - start };
}

/** One region for each line, longest first. */
export function withPartsJoined(regions: Region[]): Region[] {
  const lines: Region[] = [];
  for (const region of [...regions].sort((a, b) => b.width - a.width)) {
    const index = lines.findIndex((line) => joined(line, region));
    if (index < 0) lines.push(region);
    else lines[index] = joined(lines[index]!, region)!;
  }
  return lines;
}
