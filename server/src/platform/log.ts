import { type DestinationStream, type Logger, pino } from 'pino';

/** Drivers attach rows, parameters and addresses to their errors, so only these fields are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export const createLog = (level: 'info' | 'warn' = 'info', destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      serializers: {
        err: describeError,
        // A URL can hold a link's signature.
        req: ({ method }: { method: string }) => ({ method }),
      },
    },
    destination,
  );
