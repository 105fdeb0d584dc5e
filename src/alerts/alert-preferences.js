export const MAX_POLL_MINUTES = 30

// The shortest period that Android's JobScheduler accepts.
const MIN_BACKGROUND_POLL_MINUTES = 15

export function isAnyAlertEnabled ({ alertStart, alertEnd, alertSchedule }) {
  return alertStart || alertEnd || alertSchedule
}

/** Returns the poll interval that applies while the app is not in the foreground. */
export function getBackgroundPollMinutes (pollMinutes) {
  return Math.max(pollMinutes, MIN_BACKGROUND_POLL_MINUTES)
}
