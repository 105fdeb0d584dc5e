import { paths } from '#app/navigation/paths.js'

/**
 * @typedef {import('#app/api/generated-types').components['schemas']} Schemas
 * @typedef {object} Alert
 * @property {'alertStart' | 'alertEnd' | 'alertSchedule'} preference The toggle that enables it.
 * @property {string} id Shared by the alerts about one subject, so the latest replaces the others.
 * @property {'recordings' | 'failures' | 'schedules'} channelId The notification channel.
 * @property {string} title
 * @property {string} body
 * @property {string} path The page that a press opens.
 */

/** @param {Schemas['ActiveRecording']} activeRecording */
export function createStartAlert ({ recordingId, programTitle, channelName }) {
  return {
    preference: 'alertStart',
    id: `recording/${recordingId}`,
    channelId: 'recordings',
    title: 'Recording started',
    body: `${programTitle} on ${channelName}`,
    path: paths.recording(recordingId)
  }
}

/** @param {Schemas['Recording']} recording */
export function createEndAlert ({ id, title, channelName, status, failureReason, isTruncated }) {
  const hasFailed = status === 'failed' || isTruncated
  return {
    preference: 'alertEnd',
    id: `recording/${id}`,
    channelId: hasFailed ? 'failures' : 'recordings',
    title: hasFailed ? 'Recording failed' : 'Recording finished',
    body: [`${title} on ${channelName}`, failureReason].filter(Boolean).join('. '),
    path: paths.recording(id)
  }
}

/**
 * Returns the end alert of a recording that the server lists neither as active nor as ended.
 * @param {Schemas['ActiveRecording']} activeRecording As the previous poll saw it.
 */
export function createUnlistedEndAlert ({ recordingId, programTitle, channelName, state }) {
  const status = state === 'failed' ? 'failed' : 'complete'
  const alert = createEndAlert({ id: recordingId, title: programTitle, channelName, status })
  return { ...alert, path: paths.recordings }
}

/** @param {Schemas['Schedule']} schedule */
export function createScheduleAlert ({ id, name }, { isNew }) {
  return {
    preference: 'alertSchedule',
    id: `schedule/${id}`,
    channelId: 'schedules',
    title: 'Schedule changed',
    body: `${name} was ${isNew ? 'added' : 'edited'}`,
    path: paths.schedule(id)
  }
}
