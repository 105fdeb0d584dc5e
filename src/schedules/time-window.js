const TYPED_TIME_PATTERN = /^(\d{1,2})(?:[:.,h]?(\d\d))?(?:([ap])\.?m?\.?)?$/

/**
 * Converts `20:15`, `2015`, `20.15` or `8:15 pm` to `HH:mm`. Returns null for other text, and for
 * an hour that a 12-hour clock leaves ambiguous.
 * @param {string} text
 * @param {{ uses24HourClock: boolean }} clock
 */
export function parseTypedTime (text, { uses24HourClock }) {
  const match = TYPED_TIME_PATTERN.exec(text.normalize('NFKC').toLowerCase().replace(/\s/g, ''))
  if (!match) return null
  const [, hoursText, minutesText = '0', period] = match
  const hours = Number(hoursText)
  const minutes = Number(minutesText)
  if (minutes > 59 || hours * 60 + minutes > 24 * 60) return null

  const is12HourValue = hours >= 1 && hours <= 12
  if (!period) {
    const isAmbiguous = is12HourValue && !uses24HourClock
    return isAmbiguous ? null : formatWindowTime({ hours, minutes })
  }
  if (!is12HourValue) return null
  return formatWindowTime({ hours: hours % 12 + (period === 'p' ? 12 : 0), minutes })
}

/** @param {string} time `HH:mm` */
export function parseWindowTime (time) {
  const [hours, minutes] = time.split(':').map(Number)
  return { hours, minutes }
}

/** Returns `HH:mm`. Hours outside 0 to 23 wrap around midnight. */
export function formatWindowTime ({ hours, minutes }) {
  return [(hours + 24) % 24, minutes].map((value) => String(value).padStart(2, '0')).join(':')
}

/** @param {{ windowStart: ?string, windowEnd: ?string }} window */
export function crossesMidnight ({ windowStart, windowEnd }) {
  return windowStart !== null && windowEnd !== null && windowEnd < windowStart
}

/**
 * Makes a window that has only one of its times an hour long.
 * @param {{ windowStart: ?string, windowEnd: ?string }} window
 */
export function completeWindow ({ windowStart, windowEnd }) {
  return {
    windowStart: windowStart ?? shiftTime(windowEnd, -1),
    windowEnd: windowEnd ?? shiftTime(windowStart, 1)
  }
}

function shiftTime (time, hourCount) {
  const { hours, minutes } = parseWindowTime(time)
  return formatWindowTime({ hours: hours + hourCount, minutes })
}
