import { differenceInSeconds } from 'date-fns'

/** Returns `45 s`, `58 min`, `2 h` or `1 h 36 min`. */
export function formatDuration (durationSec) {
  if (durationSec < 60) return `${Math.max(0, Math.floor(durationSec))} s`

  const totalMinutes = Math.round(durationSec / 60)
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  if (hours === 0) return `${minutes} min`
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`
}

/** Returns the duration from `start` to `stop`, such as `58 min`. */
export function formatLength ({ start, stop }) {
  return formatDuration(differenceInSeconds(stop, start))
}

/** Returns, for example, `36 min left`, and `1 min left` throughout the last minute. */
export function formatTimeLeft (stop, now) {
  return `${formatDuration(Math.max(60, differenceInSeconds(stop, now)))} left`
}

/** Returns a playback position: `3:05`, `23:10` or `1:02:03`. */
export function formatPosition (positionSec) {
  const totalSeconds = Math.max(0, Math.floor(positionSec))
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = padNumber(totalSeconds % 60)
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padNumber(minutes)}:${seconds}`
}

function padNumber (value) {
  return String(value).padStart(2, '0')
}
