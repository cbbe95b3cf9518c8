import { pino, type DestinationStream, type Logger } from "pino";

/** Leaves out the other properties: pg's `detail` and `where` quote row values. */
export function serializeError(error: Error & { code?: string }): object {
  const { name, code, message, stack, cause } = error;
  return {
    name,
    code,
    message,
    stack,
    cause: cause instanceof Error ? serializeError(cause) : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
