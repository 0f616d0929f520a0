export interface Point {
  x: number;
  y: number;
}

/** A rectangle around a line of text. `angle` is the reading direction, in radians clockwise. */
export interface TextBox {
  center: Point;
  width: number;
  height: number;
  angle: number;
}

/** Below this ratio of width to height, a box's own angle is noise. */
export const MIN_ELONGATION = 2.5;

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Converts an offset from the centre of `box`, along its own axes, to image coordinates. */
export function getImagePoint(box: TextBox, offset: Point): Point {
  const { x, y } = rotatePoint(offset, box.angle);
  return { x: box.center.x + x, y: box.center.y + y };
}

export function flipBox(box: TextBox): TextBox {
  return { ...box, angle: box.angle + Math.PI };
}

/** Returns whether `box` runs closer to the x axis than to the y axis. */
export function isHorizontal(box: TextBox): boolean {
  return Math.abs(Math.cos(box.angle)) > Math.SQRT1_2;
}

/** Returns the median angle of the elongated horizontal boxes, or 0 when there are none. */
export function getMedianSkew(boxes: TextBox[]): number {
  const angles = boxes
    .filter((box) => isHorizontal(box) && box.width >= box.height * MIN_ELONGATION)
    .map((box) => Math.atan(Math.tan(box.angle)))
    .sort((first, second) => first - second);
  return angles[Math.floor(angles.length / 2)] ?? 0;
}
