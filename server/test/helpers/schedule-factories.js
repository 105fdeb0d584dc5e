import { randomUUID } from 'node:crypto'

import { insertSchedule } from '#server/schedules/queries.js'

/** Builds a stored series schedule that has no padding. */
export function buildSchedule (overrides) {
  return {
    id: randomUUID(),
    name: 'Evening News',
    type: 'series',
    titleRule: 'Evening News',
    titleMatch: 'exact',
    channelId: null,
    programId: null,
    programStart: null,
    programStop: null,
    programEpisodeKey: null,
    days: [],
    windowStart: null,
    windowEnd: null,
    timeZone: 'UTC',
    preMin: 0,
    postMin: 0,
    keepPolicy: 'all',
    keepValue: null,
    priority: 'normal',
    skipDuplicates: true,
    isActive: true,
    lastModified: new Date(0),
    ...overrides
  }
}

export function buildOnceSchedule (program, overrides) {
  return buildSchedule({
    name: program.title.slice(0, 80),
    type: 'once',
    titleRule: program.title,
    channelId: program.channelId,
    programId: program.id,
    programStart: program.start,
    programStop: program.stop,
    programEpisodeKey: program.episodeKey,
    ...overrides
  })
}

export function insertTestSchedule (database, overrides) {
  return insertSchedule(database, buildSchedule(overrides))
}

export function insertOnceSchedule (database, program, overrides) {
  return insertSchedule(database, buildOnceSchedule(program, overrides))
}
