import { SERVER_FAILURES } from '#server/recordings/gap-reasons.js'

// The errors that repeating the operation does not resolve.
const FAILURES_BY_ERROR_CODE = {
  ENOSPC: SERVER_FAILURES.diskFull,
  EDQUOT: SERVER_FAILURES.diskFull,
  EFBIG: SERVER_FAILURES.fileTooLarge,
  ENOENT: SERVER_FAILURES.fileMissing,
  EACCES: SERVER_FAILURES.accessDenied,
  EPERM: SERVER_FAILURES.accessDenied,
  EROFS: SERVER_FAILURES.accessDenied,
  ENOTDIR: SERVER_FAILURES.writeFailed
}

/** A share whose server restarts gives EIO, EHOSTDOWN or ESTALE, for which Node has no name. */
export function isTransientFileError (error) {
  return !(error.code in FAILURES_BY_ERROR_CODE)
}

/** Maps an error of `node:fs` to one of `SERVER_FAILURES`. */
export function classifyFileError (error) {
  return FAILURES_BY_ERROR_CODE[error.code] ?? SERVER_FAILURES.writeFailed
}
