import { createBarScale } from './bar-geometry';

describe('createBarScale', () => {
  it('makes bar heights proportional to their values', () => {
    const scale = createBarScale([50, 100], 106);

    expect([50, 100].map((value) => scale.getBarExtent(value).height)).toEqual([50, 100]);
  });

  it('draws a negative value below the zero line', () => {
    const scale = createBarScale([75, -25], 106);

    expect(scale.getBarExtent(-25)).toEqual({ y: scale.getY(0), height: 25 });
  });

  it('keeps a visible stub when every value is zero', () => {
    expect(createBarScale([0, 0], 106).getBarExtent(0)).toEqual({ y: 100, height: 3 });
  });
});
