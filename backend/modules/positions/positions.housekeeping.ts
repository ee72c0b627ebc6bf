import type { Context } from '../../core/context';

export async function maintainPositions(_context: Context) {}
