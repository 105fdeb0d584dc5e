// The bounds of `ScheduleInput` in the OpenAPI file.
export const MAX_NAME_LENGTH = 80
export const MAX_TITLE_RULE_LENGTH = 500
export const MAX_PADDING_MIN = 60
export const MAX_KEEP_VALUE = 999

/** Day 0 is Sunday. */
export const ALL_DAYS = [0, 1, 2, 3, 4, 5, 6]

/** Cuts by code point, as the server counts, so that no surrogate pair is split. */
export function truncateName (name) {
  return [...name].slice(0, MAX_NAME_LENGTH).join('')
}
