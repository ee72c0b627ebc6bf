import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PNG = readFileSync(path.join(__dirname, '../../assets/favicon.png'));
/** The markers of a JPEG of one pixel. */
export const JPEG = Buffer.from(
  'ffd8ffe000104a46494600010100000100010000ffc0000b080001000101011100ffd9',
  'hex',
);
export const WORKER_TAG_ID = '00112233445566778899AABBCCDDEEFF';
export const LEEDS = { lat: 53.796512, lng: -1.547834 };
export const WEIGHBRIDGE = { siteName: 'Cross Green', ...LEEDS };

export const fixAt = (at: string) => ({
  at,
  ...LEEDS,
  speedKmh: 0,
  heading: 90,
  accuracyM: 5,
  mocked: false,
});

export const photoOf = (parentType: string, parentId: string) => ({
  photoId: randomUUID(),
  parentType,
  parentId,
  ...LEEDS,
});

export const signatureFor = (taskId: string) => ({
  signatureId: randomUUID(),
  taskId,
  signerName: 'R. Singh',
  svgPath: 'M10 10L200 90L400 20',
});

export const newTicket = (taskId: string | null = null) => ({
  ticketId: randomUUID(),
  taskId,
  category: 'access',
  notes: 'The gate is locked',
  ...LEEDS,
  accuracyM: 8,
});
