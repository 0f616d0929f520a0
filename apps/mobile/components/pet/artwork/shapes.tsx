import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

interface PlacedShapeProps {
  x: number;
  y: number;
  scale: number;
  fill: string;
}

const PETAL_ANGLES = [0, 72, 144, 216, 288];

/** Draws `children` and their reflection in the vertical axis of the 200-unit canvas. */
export function Mirrored({ children }: { children: ReactNode }): ReactElement {
  return (
    <G>
      {children}
      <G transform="translate(200 0) scale(-1 1)">{children}</G>
    </G>
  );
}

export function Stroke(props: { d: string; color: string; width: number }): ReactElement {
  return (
    <Path
      d={props.d}
      fill="none"
      stroke={props.color}
      strokeWidth={props.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Sparkle({ x, y, scale, fill }: PlacedShapeProps): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-8C1-3 3-1 8 0 3 1 1 3 0 8-1 3-3 1-8 0-3-1-1-3 0-8Z"
      fill={fill}
    />
  );
}

export function Flower(props: PlacedShapeProps & { centerFill: string }): ReactElement {
  return (
    <G transform={`translate(${props.x} ${props.y}) scale(${props.scale})`}>
      {PETAL_ANGLES.map((angle) => (
        <Circle key={angle} transform={`rotate(${angle})`} cy={-6} r={5} fill={props.fill} />
      ))}
      <Circle r={3.6} fill={props.centerFill} />
    </G>
  );
}
