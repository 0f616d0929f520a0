import type { TextCell } from '@tallypaw/domain/recognition/text-row';

import type { RecognizedLine } from './recognize-line';
import { getMedianSkew, MIN_ELONGATION, rotatePoint, type Point } from './text-box';

export interface PositionedLine extends RecognizedLine, TextCell {
  /** The centre of the line after deskewing. */
  position: Point;
  /** The line's gradient that remains after deskewing. */
  slope: number;
}

/** Lines within about this many line heights share the paper's local curvature. */
const SLOPE_RADIUS = 4;
/** The largest vertical distance between two cells of a row, in line heights. */
const MAX_ROW_OFFSET = 0.6;
/** Two characters closer than this, in line heights, are one character read twice. */
const MAX_REPEAT_DISTANCE = 0.3;

function deskewLines(lines: RecognizedLine[]): PositionedLine[] {
  const skew = getMedianSkew(lines.map((line) => line.box));
  return lines.map((line) => {
    const { center, width, height, angle } = line.box;
    const position = rotatePoint(center, -skew);
    const slope = Math.tan(angle - skew);
    const [left, right] = [position.x - width / 2, position.x + width / 2];
    return { ...line, position, slope, left, right, height };
  });
}

/** Returns the mean slope around `line`. Wide, near lines weigh most, since their angle is exact. */
function getLocalSlope(line: PositionedLine, lines: PositionedLine[]): number {
  let weightSum = line.height ** 2;
  let slopeSum = 0;
  for (const { box, position, slope } of lines) {
    if (box.width < box.height * MIN_ELONGATION) continue;
    const distance = (position.y - line.position.y) / (line.height * SLOPE_RADIUS);
    const weight = box.width ** 2 * Math.exp(-(distance ** 2));
    weightSum += weight;
    slopeSum += weight * slope;
  }
  return slopeSum / weightSum;
}

/** Returns how far `second` lies from the extension of `first`, in line heights. */
function getRowOffset(first: PositionedLine, second: PositionedLine): number {
  const slope = (first.slope + second.slope) / 2;
  const expectedY = first.position.y + slope * (second.position.x - first.position.x);
  return Math.abs(second.position.y - expectedY) / ((first.height + second.height) / 2);
}

function areStacked(first: PositionedLine, second: PositionedLine): boolean {
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return overlap > Math.min(first.box.width, second.box.width) / 2;
}

function canMerge(firstRow: PositionedLine[], secondRow: PositionedLine[]): boolean {
  return firstRow.every((first) =>
    secondRow.every((second) => !areStacked(first, second) && getRowOffset(first, second) < 1),
  );
}

/** The padded boxes of adjacent words overlap, so both can read the character between them. */
function removeRepeatedCharacters(row: PositionedLine[]): PositionedLine[] {
  return row.map((line, index) => {
    const previous = row[index - 1];
    if (!previous || line.text.length < 2) return line;
    const previousEnd = previous.position.x + (previous.offsets.at(-1) ?? 0);
    const start = line.position.x + (line.offsets[0] ?? 0);
    if (Math.abs(start - previousEnd) > line.height * MAX_REPEAT_DISTANCE) return line;
    const text = line.text.slice(1).trimStart();
    return { ...line, text, offsets: line.offsets.slice(-text.length) };
  });
}

function getRowY(row: PositionedLine[]): number {
  return row.reduce((sum, line) => sum + line.position.y, 0) / row.length;
}

/** Groups lines into printed rows, top to bottom, joining the best-aligned first. */
export function groupRows(recognizedLines: RecognizedLine[]): PositionedLine[][] {
  const deskewed = deskewLines(recognizedLines);
  const lines = deskewed.map((line) => ({ ...line, slope: getLocalSlope(line, deskewed) }));
  const pairs = lines
    .flatMap((first, index) =>
      lines
        .slice(index + 1)
        .map((second) => ({ first, second, offset: getRowOffset(first, second) }))
        .filter(({ offset }) => offset < MAX_ROW_OFFSET),
    )
    .sort((first, second) => first.offset - second.offset);

  const rowByLine = new Map(lines.map((line) => [line, [line]]));
  for (const { first, second } of pairs) {
    const firstRow = rowByLine.get(first) ?? [];
    const secondRow = rowByLine.get(second) ?? [];
    if (firstRow === secondRow || !canMerge(firstRow, secondRow)) continue;
    const mergedRow = [...firstRow, ...secondRow];
    for (const line of mergedRow) rowByLine.set(line, mergedRow);
  }

  return [...new Set(rowByLine.values())]
    .map((row) => row.sort((first, second) => first.left - second.left))
    .map(removeRepeatedCharacters)
    .sort((first, second) => getRowY(first) - getRowY(second));
}
