import { STATUS_CODES } from 'node:http'

const STATUS_BY_CODE = {
  bad_request: 400,
  validation_failed: 400,
  unauthorized: 401,
  not_found: 404,
  schedule_modified: 409,
  recording_active: 409,
  no_tuner_available: 409,
  payload_too_large: 413,
  too_many_requests: 429,
  internal_error: 500,
  database_unavailable: 503
}

/** A failure that is sent as application/problem+json. The app shows `detail` to its user. */
export class ProblemError extends Error {
  /** @param {{ code: string, detail: string, errors?: object[], cause?: Error }} problem */
  constructor ({ code, detail, errors, cause }) {
    super(detail, { cause })
    this.code = code
    this.status = STATUS_BY_CODE[code]
    this.errors = errors
  }

  toJSON () {
    const { status, code, message, errors } = this
    return { status, code, title: STATUS_CODES[status], detail: message, errors }
  }
}

/** @param {{ field: string, message: string }[]} errors */
export function createValidationError (errors) {
  return new ProblemError({ code: 'validation_failed', detail: errors[0].message, errors })
}

export function createFieldError (field, message) {
  return createValidationError([{ field, message }])
}
