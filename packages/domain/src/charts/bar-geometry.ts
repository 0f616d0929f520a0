export interface BarScale {
  /** Maps a value to its distance from the top of the plot. */
  getY(value: number): number;
  /** Returns the vertical extent of a bar that starts at the zero line. */
  getBarExtent(value: number): { y: number; height: number };
}

const MIN_BAR_HEIGHT = 3;

/** Creates a linear scale over `values` that always includes zero, so negative bars point down. */
export function createBarScale(values: readonly number[], plotHeight: number): BarScale {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(1, ...values);
  const usableHeight = plotHeight - 2 * MIN_BAR_HEIGHT;

  function getY(value: number): number {
    return MIN_BAR_HEIGHT + ((maxValue - value) / (maxValue - minValue)) * usableHeight;
  }

  function getBarExtent(value: number): { y: number; height: number } {
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(getY(value) - getY(0)));
    return { y: value < 0 ? getY(0) : getY(0) - height, height };
  }

  return { getY, getBarExtent };
}
