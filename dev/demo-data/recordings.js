import { createRequire } from 'node:module'

import { parse, subDays } from 'date-fns'

import { findShow } from './shows.js'

const recordings = createRequire(import.meta.url)('./recordings.json')

/** Returns the ended demo recordings, each completed from its show, for `insertRecording`. */
export function buildDemoRecordings ({ schedules, now }) {
  return recordings.map(({ daysAgo, time, ...recording }) => {
    const show = findShow(recording.title)
    return {
      channelKey: show.channelKey,
      description: show.description,
      durationMin: show.durationMin,
      still: show.still,
      start: parse(time ?? show.time, 'HH:mm', subDays(now, daysAgo)),
      scheduleId: schedules.find(({ titleRule }) => show.title.includes(titleRule))?.id,
      ...recording
    }
  })
}
