const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']

// Constructing a formatter is much slower than using one.
const formattersByTimeZone = new Map()

function getFormatter (timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', {
      timeZone, weekday: 'short', hour: '2-digit', minute: '2-digit', hourCycle: 'h23'
    }))
  }
  return formattersByTimeZone.get(timeZone)
}

/**
 * Returns the weekday (0 is Sunday) and the `HH:mm` time of `date` in `timeZone`.
 * @param {Date} date
 * @param {string} timeZone
 */
export function getLocalTime (date, timeZone) {
  // For example "Mon 20:15".
  const text = getFormatter(timeZone).format(date)
  return { day: WEEKDAYS.indexOf(text.slice(0, 3)), time: text.slice(-5) }
}

/** @param {string} timeZone */
export function isKnownTimeZone (timeZone) {
  try {
    getFormatter(timeZone)
    return true
  } catch {
    return false
  }
}
