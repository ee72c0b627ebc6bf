import { LIMITS } from './limits';
import { Refusal } from './refusal';

export const SIGNATURE_BOX = { width: 600, height: 300 };
export const SIGNATURE_PATH = /^M[ML\d .]+$/;

/** A mark smaller than this on the pad is a stray touch. */
const SMALLEST_MARK = 12;
const MARGIN = 10;
/** "L600 300" */
const LONGEST_STEP = 8;

export type Stroke = { x: number; y: number }[];

function extent(values: number[]) {
  const low = values.reduce((a, b) => Math.min(a, b), Infinity);
  const high = values.reduce((a, b) => Math.max(a, b), -Infinity);
  return { middle: (low + high) / 2, size: high - low };
}

/** Fits strokes into `SIGNATURE_BOX`, so the path does not depend on the pad it was drawn on. */
export function signaturePath(strokes: Stroke[]): string {
  const points = strokes.flat();
  const across = extent(points.map(({ x }) => x));
  const down = extent(points.map(({ y }) => y));
  if (Math.max(across.size, down.size) < SMALLEST_MARK) {
    throw new Refusal('invalid_input', 'Ask the customer to sign in the box.', 'signature');
  }

  const { width, height } = SIGNATURE_BOX;
  const scale = Math.min((width - 2 * MARGIN) / across.size, (height - 2 * MARGIN) / down.size);
  const place = ({ x, y }: Stroke[number]) =>
    `${Math.round((x - across.middle) * scale + width / 2)} ${Math.round((y - down.middle) * scale + height / 2)}`;
  // A very long scribble is thinned to fit rather than refused.
  const stride = Math.ceil((2 * points.length * LONGEST_STEP) / LIMITS.signaturePath);

  return strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => {
      const body = stroke.slice(1, -1).filter((_, index) => index % stride === 0);
      return `M${[stroke[0]!, ...body, stroke.at(-1)!].map(place).join('L')}`;
    })
    .join('');
}
