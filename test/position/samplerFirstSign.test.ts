import { drive } from '../../dev/routes/drive';
import { DEPOT, northbound, PHONES, readingsOf, sample } from './drives';

const arriving = [northbound(500), { waitS: 600 }];
const standingUntil = drive(DEPOT, arriving).moments.length;

function stateAfter(seconds: number, kmh: number, noiseM: number, values: object) {
  const readings = readingsOf([...arriving, { metres: 50, kmh, bearing: 0 }], { noiseM }, values);
  return sample(readings.slice(0, standingUntil + seconds)).state;
}

test.each(PHONES)('the first sign of moving off comes within 3 s, with %s', (_, values) => {
  for (const [kmh, noiseM] of [
    [5, 0.1],
    [5, 1],
    [5, 3],
    [3, 3],
  ]) {
    expect(stateAfter(3, kmh, noiseM, values)).toMatchObject({ mayBeMoving: true, moving: false });
  }
});

test.each([
  ['a speed that has proved real', 3, {}],
  ['a steady position alone', 0.1, { speedKmh: null }],
])('a vehicle is known to stand from %s', (_, noiseM, values) => {
  expect(stateAfter(0, 5, noiseM, values).mayBeMoving).toBe(false);
});
