import { randomBytes } from 'node:crypto';

import type { Reading } from '../../domain/position/reading';

export const MONDAY_MORNING = Date.parse('2027-01-11T07:00:00Z');
export const YARD = { lat: 53.8, lng: -1.55 };
export const TIP = { siteName: 'Cross Green tip', lat: 53.78, lng: -1.5 };
export const STROKES = [
  [
    { x: 0, y: 0 },
    { x: 80, y: 40 },
  ],
];

const METRES_PER_DEGREE = 111_320;
/** Start of image, JFIF, and a frame header for 16 by 16. */
const JPEG_HEADER = 'ffd8ffe000104a46494600010100000100010000ffc0000b080010001001011100';

/** Enough of a JPEG for the server to accept, and different every time. */
export const newJpeg = () =>
  new Uint8Array(Buffer.concat([Buffer.from(JPEG_HEADER, 'hex'), randomBytes(300)]));

export const cameraUri = (jpeg: Uint8Array = newJpeg()) =>
  `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;

export const readingAt = (time: number, metresNorth: number, speedKmh: number): Reading => ({
  lat: Number((YARD.lat + metresNorth / METRES_PER_DEGREE).toFixed(7)),
  lng: YARD.lng,
  time,
  speedKmh,
  heading: speedKmh > 0 ? 0 : null,
  accuracyM: 5,
  mocked: false,
});
