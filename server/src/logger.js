import pino from 'pino'

// Other properties of an error can hold secrets: pg attaches the client with its password and
// the failing row, and child_process attaches the arguments with the stream URL.
export function serializeError (error) {
  const { type, message, code, stack } = pino.stdSerializers.err(error)
  return { type, message, code, stack }
}

/**
 * Creates a JSON logger. Log an error as `logger.error({ err: error }, message)`.
 * @param {{ level: string, destination?: import('pino').DestinationStream }} options
 */
export function createLogger ({ level, destination }) {
  const options = {
    level,
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { err: serializeError }
  }
  return pino(options, destination)
}
