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
