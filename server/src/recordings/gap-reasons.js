/** Causes of missing video that are not faults: they never make a recording `failed`. */
export const USER_REASONS = {
  startedLate: 'The program was already on air when recording began',
  stopped: 'The recording was stopped by hand',
  cancelled: 'The episode or its schedule was cancelled'
}

export const SERVER_FAILURES = {
  notRunning: 'The server was not running',
  noTuner: 'No tuner was free',
  diskFull: 'The recordings disk is full',
  diskSlow: 'The recordings disk was too slow or not reachable',
  fileTooLarge: 'The file reached the largest size that the recordings disk allows',
  fileMissing: 'The file or its folder was removed, or its disk was disconnected',
  accessDenied: 'The server is not allowed to write to the recordings folder',
  writeFailed: 'The server could not write to the recordings disk'
}

export function isFault (reason) {
  return !Object.values(USER_REASONS).includes(reason)
}
