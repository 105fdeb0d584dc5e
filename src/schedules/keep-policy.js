/** @typedef {{ keepPolicy: 'all' | 'lastN' | 'days', keepValue: ?number }} KeepPolicy */

/**
 * Returns whether `next` can delete a recording that `previous` keeps.
 * @param {{ previous: KeepPolicy, next: KeepPolicy }} policies
 */
export function isStricterKeepPolicy ({ previous, next }) {
  if (next.keepPolicy === 'all') return false
  return next.keepPolicy !== previous.keepPolicy || next.keepValue < previous.keepValue
}
