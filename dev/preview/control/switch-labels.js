export const SERVER_LABELS = {
  noAnswer: 'No answer (10 s timeout)',
  droppedConnection: 'Dropped connection',
  wrongPassword: 'Wrong password',
  internalError: 'Internal error',
  noRecordings: 'No recordings',
  recordingNotFound: 'Delete answers 404',
  localPaths: 'Recordings on C:\\',
  scheduleFieldError: 'Schedule field error',
  noTuner: 'No tuner available'
}

export const TUNER_LABELS = { hasSignal: 'Has a signal' }

export const ARGUS_LABELS = {
  hasFreeTuner: 'Has a free tuner',
  isScrambled: 'Channels are scrambled',
  rejectsSaves: 'Rejects saves',
  isTooOld: 'Version is too old'
}

export const KODI_LABELS = {
  isConnectionDropped: 'Drops connections',
  isLoginRejected: 'Rejects the login',
  isFileMissing: 'Cannot open files'
}

export const PHONE_LABELS = {
  hasPlayer: 'Video player installed',
  hasPermission: 'Notifications allowed',
  is24Hour: '24-hour clock'
}
