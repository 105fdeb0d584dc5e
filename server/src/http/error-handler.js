import { error as validatorErrors } from 'express-openapi-validator'

import { isDatabaseUnavailable } from '#server/database.js'
import { toFieldErrors } from './field-errors.js'
import { ProblemError } from './problem.js'

const NOT_FOUND = { code: 'not_found', detail: 'The server has nothing at this address.' }
// SQLSTATE class 22: a value that PostgreSQL cannot store, such as U+0000 or the year 0.
const DATA_EXCEPTION_PATTERN = /^22[0-9A-Z]{3}$/

// The messages of other errors can quote the request, so none of them is passed on.
function describeError (error) {
  if (error instanceof validatorErrors.BadRequest) {
    const errors = toFieldErrors(error.errors)
    return { code: 'validation_failed', detail: 'Some values are not valid.', errors }
  }
  if (error.status === 404 || error.status === 405) return NOT_FOUND
  if (error.status === 413) {
    return { code: 'payload_too_large', detail: 'The request is too large.' }
  }
  if (error.status < 500 || DATA_EXCEPTION_PATTERN.test(error.code)) {
    return { code: 'bad_request', detail: 'The server could not read the request.' }
  }
  if (isDatabaseUnavailable(error)) {
    const detail = 'The server cannot reach its database. Try again in a moment.'
    return { code: 'database_unavailable', detail }
  }
  return { code: 'internal_error', detail: 'Something went wrong on the server. See its log.' }
}

export function handleNotFound () {
  throw new ProblemError(NOT_FOUND)
}

// Express recognises an error handler by its four parameters.
export function handleError (error, request, response, next) {
  const problem = error instanceof ProblemError ? error : new ProblemError(describeError(error))
  if (problem.status >= 500) request.log.error({ err: error }, 'Request handler failed')

  if (response.headersSent) {
    response.destroy()
    return
  }
  response.status(problem.status).type('application/problem+json').json(problem)
}
