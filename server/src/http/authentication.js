import { hash, timingSafeEqual } from 'node:crypto'

import parseBasicAuth from 'basic-auth'

import { createLoginLimiter, FAILED_LOGIN_WINDOW_MS } from './login-limiter.js'
import { MEDIA_PATH } from './media.js'
import { ProblemError } from './problem.js'

// timingSafeEqual needs inputs of equal length.
function digestLogin (username, password) {
  return hash('sha256', `${username}:${password}`.normalize(), 'buffer')
}

/** Creates the middleware that requires the configured HTTP Basic login. */
export function createAuthentication ({ authUsername, authPassword }) {
  const expectedDigest = digestLogin(authUsername, authPassword)
  const loginLimiter = createLoginLimiter()

  return function authenticateRequest (request, response, next) {
    if (request.path.startsWith(`${MEDIA_PATH}/`)) return next()

    // The correct login is refused too; otherwise the status would still confirm a guess.
    if (loginLimiter.isBlocked(request.ip)) {
      response.set('Retry-After', String(FAILED_LOGIN_WINDOW_MS / 1000))
      const detail = 'Too many failed logins. Try again in a minute.'
      throw new ProblemError({ code: 'too_many_requests', detail })
    }

    const login = parseBasicAuth(request)
    if (login) {
      const loginDigest = digestLogin(login.name, login.pass)
      if (timingSafeEqual(loginDigest, expectedDigest)) return next()
      loginLimiter.recordFailure(request.ip, loginDigest.toString('hex'))
    }

    response.set('WWW-Authenticate', 'Basic realm="Aircheck", charset="UTF-8"')
    const detail = login ? 'The username or password is wrong.' : 'This server needs a login.'
    throw new ProblemError({ code: 'unauthorized', detail })
  }
}
