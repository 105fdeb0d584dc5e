import { fetchServerDate, findGuideAiring } from './programs.js'
import { createNotFoundError, getJson } from './request.js'
import { applyChanges } from './schedule-changes.js'
import { createOnceRules } from './schedule-rules.js'
import { convertWindow } from './time-zones.js'

// Omitted padding has no default here, so that the server's own applies.
const DEFAULT_INPUT = {
  titleMatch: 'exact',
  keepPolicy: 'all',
  priority: 'normal',
  skipDuplicates: true,
  isActive: true
}

/**
 * Builds an unsaved `Schedule` on the server's template, which holds its processing commands.
 * @param {import('#app/api/transport.js').Connection} connection
 * @param {import('#app/api/generated-types').components['schemas']['ScheduleInput']} scheduleInput
 */
export async function buildNewSchedule (connection, scheduleInput) {
  const input = { ...DEFAULT_INPUT, ...scheduleInput }
  const template = await getJson(connection, 'Scheduler/EmptySchedule/Television/Recording')
  if (input.type === 'once') return buildOnceSchedule(connection, { template, input })

  // Days without a window are calendar days in either zone, and are not converted.
  const hasZonedWindow = input.windowStart && input.windowEnd && input.timeZone
  const serverWindow = hasZonedWindow ? convertWindow(input, await fetchServerDate(connection)) : {}
  const changes = { ...input, ...serverWindow, titleRule: input.titleRule ?? '' }
  return applyChanges({ stored: template, changes })
}

async function buildOnceSchedule (connection, { template, input }) {
  const airing = await findGuideAiring(connection, input.programId)
  if (!airing) throw createNotFoundError('program')

  const { name, isActive, preMin, postMin, priority, keepPolicy, keepValue } = input
  return applyChanges({
    stored: { ...template, Rules: createOnceRules(airing) },
    changes: { name, isActive, preMin, postMin, priority, keepPolicy, keepValue }
  })
}
