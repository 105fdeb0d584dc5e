// Implementations for the functions of a mock client.
import { ApiError } from '#app/api/api-error.js'

export const UNREACHABLE_ERROR = new ApiError({ code: 'unreachable', message: 'Not reachable' })

export function neverRespond () {
  return new Promise(() => {})
}

export function respondAfter (durationMs, response) {
  return () => new Promise((resolve) => setTimeout(resolve, durationMs, response))
}

export function rejectWith (code, message = code) {
  return () => Promise.reject(new ApiError({ code, message }))
}
