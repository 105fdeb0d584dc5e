import pinoHttp from 'pino-http'

import { serializeError } from '#server/logger.js'

// Everything after the media type is removed, so a mistyped media URL logs no token either.
const MEDIA_TOKEN_PATTERN = /(\/media\/(?:recordings|thumbnails|live-streams)?).*/i

// Headers hold the login, and the query string holds what the user searched for.
function serializeRequest (request) {
  const [path] = request.originalUrl.split('?')
  return {
    method: request.method,
    path: path.replace(MEDIA_TOKEN_PATTERN, '$1/[redacted]'),
    remoteAddress: request.ip
  }
}

/** Logs failed requests as warnings. The app polls, so other requests have the level debug. */
export function createRequestLogger (logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: serializeRequest,
      res: ({ statusCode }) => ({ statusCode }),
      err: serializeError
    },
    customLogLevel: (request, response) => response.statusCode >= 400 ? 'warn' : 'debug'
  })
}
