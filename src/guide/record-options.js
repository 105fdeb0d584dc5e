import { foldText } from '#app/formatting/fold-text.js'
import { getProgramPhase } from './program-state.js'

/** @typedef {import('#app/api/generated-types').components['schemas']} Schemas */

/**
 * Returns the schedule that concerns `program`, and which one-tap schedules would add something.
 * @param {Schemas['Program']} program
 * @param {object} context
 * @param {Schemas['UpcomingRecording']} [context.airing] The program's entry in the plan.
 * @param {Schemas['Schedule'][]} context.schedules
 * @param {Date} context.now
 */
export function getRecordOptions (program, { airing, schedules, now }) {
  const phase = getProgramPhase(program, now)
  const status = airing?.status
  // A program has no airing when it has ended or its series is paused.
  const seriesSchedule = schedules.find((schedule) => isSeriesOf(schedule, program))

  return {
    schedule: airing ? schedules.find(({ id }) => id === airing.scheduleId) : seriesSchedule,
    canRecordOnce: phase !== 'past' && (!airing || status === 'duplicate'),
    canRecordSeries: !seriesSchedule,
    // Between two polls, the status of a recording that has started is still `scheduled`.
    isRecording: status === 'recording' || (status === 'scheduled' && phase === 'current')
  }
}

function isSeriesOf ({ type, channelId, titleRule }, program) {
  return type === 'series' &&
    (channelId === null || channelId === program.channelId) &&
    foldText(titleRule) === foldText(program.title)
}
