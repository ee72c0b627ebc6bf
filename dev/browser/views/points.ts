import type { MouseEvent } from 'react';

export interface Point {
  x: number;
  y: number;
}

/** Where the pointer is, from the top left of the element that listens. */
export function pointerAt(event: MouseEvent): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

/** SVG path data for one line. The closing `h0` makes a single point show as a dot. */
export const toPathData = (line: Point[]): string =>
  line.length ? `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}h0` : '';
