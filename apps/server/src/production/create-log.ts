import { type DestinationStream, type Logger, pino } from 'pino';
import { rootFault } from '../database/database-faults';

/** Of an error it keeps these fields alone: a database error's others quote the row at fault. */
function describeFault(fault: unknown): object {
  const { name, code, message, stack } = Object(rootFault(fault));
  return { name, code, message, stack };
}

export function createLog(level: string, destination: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeFault },
    },
    destination,
  );
}
