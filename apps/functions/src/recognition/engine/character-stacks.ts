import type { RecognizedLine } from './recognize-line';
import type { TextBox } from './text-box';

const MAX_CHARACTER_COUNT = 2;
const MIN_STACK_SIZE = 6;
/** The largest gap in a stack, and its margin for undetected characters, in box widths. */
const MAX_GAP = 3;
/** Boxes this close, in box heights, cannot be on separate printed lines. */
const MAX_TOUCHING_DISTANCE = 0.7;

function groupStacks(boxes: TextBox[]): TextBox[][] {
  const stacks: TextBox[][] = [];
  for (const box of [...boxes].sort((first, second) => first.center.y - second.center.y)) {
    const stack = stacks.find((candidate) => {
      const { x = 0, y = 0 } = candidate.at(-1)?.center ?? {};
      return Math.abs(box.center.x - x) < box.width / 2 && box.center.y - y < box.width * MAX_GAP;
    });
    if (stack) stack.push(box);
    else stacks.push([box]);
  }
  return stacks;
}

/** A column of quantities or tax flags has a whole line between its characters. */
function isSidewaysText(stack: TextBox[]): boolean {
  const touching = stack.filter(({ center, height }, index) => {
    const previous = stack[index - 1];
    return (
      previous &&
      center.y - previous.center.y < Math.min(height, previous.height) * MAX_TOUCHING_DISTANCE
    );
  });
  return stack.length >= MIN_STACK_SIZE && touching.length >= 2;
}

function encloseStack(stack: TextBox[]): TextBox {
  const size = Math.max(...stack.map((box) => box.width));
  const xs = stack.map(({ center }) => center.x);
  const ys = stack.map(({ center }) => center.y);
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  return {
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    width: right - left + size,
    height: bottom - top + 2 * size * MAX_GAP,
    angle: 0,
  };
}

/** Finds sideways text that the detector split into a vertical stack of single characters. */
export function findCharacterStacks(lines: RecognizedLine[]): TextBox[] {
  const boxes = lines
    .filter(({ text }) => text.length <= MAX_CHARACTER_COUNT)
    .map(({ box }) => box);
  return groupStacks(boxes).filter(isSidewaysText).map(encloseStack);
}
