import { LIMITS } from '../../domain/limits';
import { SIGNATURE_PATH, signaturePath } from '../../domain/signature';

const line = (...points: number[][]) => points.map(([x, y]) => ({ x, y }));

test('a signature is the same path whatever the size of the pad', () => {
  const path = 'M20 10L580 290M300 150L300 150';
  expect(signaturePath([line([0, 0], [100, 50]), line([50, 25])])).toBe(path);
  expect(signaturePath([line([40, 40], [340, 190]), line([190, 115])])).toBe(path);
});

test('a straight line is a signature', () => {
  expect(signaturePath([line([0, 7], [90, 7])])).toBe('M10 150L590 150');
});

test.each([[[]], [[[]]], [[line([5, 5], [8, 9])]]])(
  'a blank pad or a stray touch is refused',
  (strokes) => {
    expect(() => signaturePath(strokes)).toThrow('sign in the box');
  },
);

test('minutes of scribbling still fit what the server takes', () => {
  const scribble = Array.from({ length: 50_000 }, (_, step) => ({ x: step % 311, y: step % 173 }));
  const path = signaturePath([scribble]);
  expect(path).toMatch(SIGNATURE_PATH);
  expect(path.length).toBeLessThanOrEqual(LIMITS.signaturePath);
});
