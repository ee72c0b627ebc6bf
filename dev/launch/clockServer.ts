import cors from 'cors';
import express from 'express';

import { DAY } from '../../domain/time';
import { serveOnLoopback } from './loopback';

const LONGEST_STEP_MS = 366 * DAY;

export interface ClockServerOptions {
  allowedOrigins: string[];
  aheadMs: number;
  onMove?(aheadMs: number): Promise<void>;
}

/** Keeps the backend's clock, and lets the page read it and move it forward. */
export async function startClockServer({ allowedOrigins, aheadMs, onMove }: ClockServerOptions) {
  const app = express().use(cors({ origin: allowedOrigins }), express.json());

  app.get('/', (_request, response) => response.json({ aheadMs }));
  app.post('/', async (request, response) => {
    const byMs = Number(request.body?.byMs);
    if (!Number.isInteger(byMs) || byMs < 0 || byMs > LONGEST_STEP_MS) {
      const message = 'The clock only moves forward, by a year at most.';
      return response.status(400).json({ error: { code: 'invalid_step', message } });
    }
    aheadMs += byMs;
    await onMove?.(aheadMs);
    return response.json({ aheadMs });
  });

  return { now: () => Date.now() + aheadMs, ...(await serveOnLoopback(app)) };
}
