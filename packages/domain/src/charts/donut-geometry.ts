interface DonutSize {
  diameter: number;
  thickness: number;
}

export interface DonutSegment<Item> {
  item: Item;
  /** Radians, clockwise from 12 o'clock. */
  startAngle: number;
  endAngle: number;
}

const FULL_TURN = 2 * Math.PI;
const GAP_ANGLE = 0.03;

/** Divides a full turn in proportion to `getValue`. Items whose value is not positive get no segment. */
export function layOutDonut<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): DonutSegment<Item>[] {
  const positiveItems = items.filter((item) => getValue(item) > 0);
  const total = positiveItems.reduce((sum, item) => sum + getValue(item), 0);
  let cumulativeValue = 0;
  return positiveItems.map((item) => {
    const startAngle = (cumulativeValue / total) * FULL_TURN;
    cumulativeValue += getValue(item);
    return { item, startAngle, endAngle: (cumulativeValue / total) * FULL_TURN };
  });
}

function formatPoint(center: number, radius: number, angle: number): string {
  const x = center + radius * Math.sin(angle);
  const y = center - radius * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/**
 * Returns the SVG path along the middle of the ring, to be stroked at `size.thickness`. It has two
 * arcs, because a single SVG arc cannot describe a full circle.
 */
export function getSegmentPath(segment: DonutSegment<unknown>, size: DonutSize): string {
  const center = size.diameter / 2;
  const radius = center - size.thickness / 2;
  const sweepAngle = segment.endAngle - segment.startAngle;
  const inset = sweepAngle === FULL_TURN ? 0 : Math.min(GAP_ANGLE, sweepAngle / 3) / 2;
  const arcCommand = `A ${radius} ${radius} 0 0 1`;
  return [
    `M ${formatPoint(center, radius, segment.startAngle + inset)}`,
    `${arcCommand} ${formatPoint(center, radius, segment.startAngle + sweepAngle / 2)}`,
    `${arcCommand} ${formatPoint(center, radius, segment.endAngle - inset)}`,
  ].join(' ');
}

/** Returns the segment in the direction of `point`, or undefined for a point inside `holeRadius`. */
export function findSegmentAt<Item>(
  segments: readonly DonutSegment<Item>[],
  point: { x: number; y: number },
  bounds: { diameter: number; holeRadius: number },
): DonutSegment<Item> | undefined {
  const offsetX = point.x - bounds.diameter / 2;
  const offsetY = point.y - bounds.diameter / 2;
  if (Math.hypot(offsetX, offsetY) < bounds.holeRadius) return undefined;
  const angle = (Math.atan2(offsetX, -offsetY) + FULL_TURN) % FULL_TURN;
  return segments.find((segment) => angle < segment.endAngle);
}
