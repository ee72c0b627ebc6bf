import winston from 'winston';

export type Log = Pick<winston.Logger, 'info' | 'warn' | 'error'>;

export function createLog(level: 'info' | 'error'): Log {
  return winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console({ stderrLevels: ['error'] })],
  });
}

/** Only the stack: a database error's other fields can quote the row, and with it a position. */
export const loggable = (error: unknown) => ({
  error: error instanceof Error ? error.stack : String(error),
});
