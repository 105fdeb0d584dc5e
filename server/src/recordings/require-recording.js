import { ProblemError } from '#server/http/problem.js'

/** Returns the result of a recording lookup, or throws `not_found` if there is none. */
export function requireRecording (recording) {
  if (recording) return recording
  throw new ProblemError({ code: 'not_found', detail: 'This recording no longer exists.' })
}
