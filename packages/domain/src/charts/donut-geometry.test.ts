import { findSegmentAt, getSegmentPath, layOutDonut } from './donut-geometry';

const layOutValues = (values) => layOutDonut(values, (value) => value);
const BOUNDS = { diameter: 100, holeRadius: 30 };

describe('layOutDonut', () => {
  it('divides the turn in proportion to the values', () => {
    expect(layOutValues([3, 1]).map((segment) => segment.endAngle / Math.PI)).toEqual([1.5, 2]);
  });

  it('gives no segment to a value that refunds made negative', () => {
    expect(layOutValues([5, -2, 0]).map((segment) => segment.item)).toEqual([5]);
  });
});

describe('getSegmentPath', () => {
  it('closes the ring for a single segment', () => {
    const [segment] = layOutValues([7]);

    expect(getSegmentPath(segment, { diameter: 100, thickness: 20 })).toBe(
      'M 50.00 10.00 A 40 40 0 0 1 50.00 90.00 A 40 40 0 0 1 50.00 10.00',
    );
  });
});

describe('findSegmentAt', () => {
  it('finds the segment under a point on the ring', () => {
    expect(findSegmentAt(layOutValues([3, 1]), { x: 20, y: 20 }, BOUNDS).item).toBe(1);
  });

  it('finds nothing inside the hole', () => {
    expect(findSegmentAt(layOutValues([3, 1]), { x: 55, y: 50 }, BOUNDS)).toBeUndefined();
  });
});
