import type { Request, RequestHandler } from 'express';

import { UPDATE_REQUIRED, VERSION_HEADER } from '../../../domain/access';
import { VERSION } from '../../config/settings';
import { HttpRefusal } from '../errors';

export const appVersionOf = (request: Request) =>
  VERSION.exec(request.get(VERSION_HEADER) ?? '')?.[0];

export const requireAppVersion =
  (oldest?: string): RequestHandler =>
  (request, _response, next) => {
    // Only the first release names no version.
    const version = appVersionOf(request) ?? '1.0.0';
    if (oldest && version.localeCompare(oldest, 'en', { numeric: true }) < 0) {
      const message = `Update Binnacle to ${oldest} or later. Your work is still being sent.`;
      throw new HttpRefusal(426, UPDATE_REQUIRED, message);
    }
    next();
  };
