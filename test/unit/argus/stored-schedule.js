import { toSchedule } from '#app/api/argus/schedule-mapping.js'
import { EMPTY_SCHEDULE } from '#dev/fake-argus/state.js'

const CONTEXT = {
  channels: [
    { ChannelId: 'one', DisplayName: 'Metro One', DefaultPostRecordSeconds: 600 },
    { ChannelId: 'two', DisplayName: 'Atlas' }
  ],
  plan: new Map(),
  defaultPreSec: 60,
  defaultPostSec: 180
}

/** Builds a `Schedule` of the server. `rules` maps each rule type to its arguments. */
export function buildStoredSchedule ({ rules = { TitleEquals: ['News'] }, ...fields } = {}) {
  return {
    ...EMPTY_SCHEDULE,
    Name: 'News',
    KeepUntilMode: 1,
    Rules: Object.entries(rules).map(([Type, Arguments]) => ({ Type, Arguments })),
    ...fields
  }
}

export function readSchedule (stored) {
  return toSchedule(stored, CONTEXT)
}
