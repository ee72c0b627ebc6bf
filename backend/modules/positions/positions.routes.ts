import type { Context } from '../../core/context';
import type { Route } from '../../core/route';

export const positionRoutes = (_context: Context): Route[] => [];
