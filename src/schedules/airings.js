import { groupByKey } from '#app/utils/collections.js'

/** @typedef {import('#app/api/generated-types').components['schemas']} Schemas */

/**
 * Returns a Map from program id to airing.
 * @param {Schemas['UpcomingRecording'][]} [airings]
 */
export function indexAirings (airings = []) {
  return new Map(airings.map((airing) => [airing.programId, airing]))
}

/**
 * Returns a Map from schedule id to that schedule's airings.
 * @param {Schemas['UpcomingRecording'][]} [airings]
 */
export function groupAiringsBySchedule (airings = []) {
  return groupByKey(airings, ({ scheduleId }) => scheduleId)
}
