/** Limits `value` to the range from `min` to `max`. If `max` is below `min`, returns `min`. */
export function clamp (value, min, max) {
  return Math.max(Math.min(value, max), min)
}
