import { millisecondsInMinute } from 'date-fns/constants'

const PRIORITY_RANKS = { low: 0, normal: 1, high: 2 }

/**
 * Returns the settings that all airings of `schedule` share.
 * @param {object} schedule
 * @param {number} scheduleIndex Lower for an older schedule.
 */
export function createSettings (schedule, scheduleIndex) {
  return {
    scheduleIndex,
    scheduleIds: [schedule.id],
    ownerScheduleId: schedule.id,
    retentionDays: schedule.retentionDays,
    priorityRank: PRIORITY_RANKS[schedule.priority],
    preMs: schedule.preMin * millisecondsInMinute,
    postMs: schedule.postMin * millisecondsInMinute,
    skipsDuplicates: schedule.skipDuplicates && schedule.type !== 'once',
    lastModifiedMs: schedule.lastModified.getTime()
  }
}

/**
 * Returns the settings of an airing that two schedules match. The one that keeps longer owns the
 * recording. Each other setting takes the value that records most.
 */
export function mergeSettings (older, newer) {
  const owner = newer.retentionDays > older.retentionDays ? newer : older
  return {
    scheduleIndex: older.scheduleIndex,
    scheduleIds: [...new Set([...older.scheduleIds, ...newer.scheduleIds])],
    ownerScheduleId: owner.ownerScheduleId,
    retentionDays: owner.retentionDays,
    priorityRank: Math.max(older.priorityRank, newer.priorityRank),
    preMs: Math.max(older.preMs, newer.preMs),
    postMs: Math.max(older.postMs, newer.postMs),
    skipsDuplicates: older.skipsDuplicates && newer.skipsDuplicates,
    lastModifiedMs: Math.max(older.lastModifiedMs, newer.lastModifiedMs)
  }
}
