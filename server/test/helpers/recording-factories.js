import { randomUUID } from 'node:crypto'
import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { addMinutes } from 'date-fns'

import { assignThumbnailToken, saveRecording } from '#server/recorder/queries.js'
import { getThumbnailPath } from '#server/recordings/file-names.js'
import { insertChannel } from './guide-factories.js'

/** Builds the state of a complete recording of 30 minutes. */
export function buildRecording (overrides = {}) {
  const start = overrides.start ?? new Date('2027-01-04T20:00:00Z')
  const stop = addMinutes(start, 30)
  return {
    id: randomUUID(),
    programId: randomUUID(),
    scheduleId: null,
    title: 'Evening News',
    episodeTitle: null,
    seasonNumber: null,
    episodeNumber: null,
    episodeKey: null,
    programStart: start,
    programStop: stop,
    start,
    stop,
    extendedStop: null,
    tunedAt: start,
    status: 'complete',
    failureReason: null,
    gaps: [],
    relativePath: `${randomUUID()}/video.ts`,
    fileSizeBytes: 10,
    ...overrides
  }
}

/** Stores a recording with a file and a thumbnail, and returns it as the API does. */
export async function insertRecording ({ api, config, database }, overrides = {}) {
  const { content = '0123456789', ...recordingOverrides } = overrides
  const channel = await insertChannel(database)
  const recording = buildRecording({ channelId: channel.id, ...recordingOverrides })

  const filePath = path.join(config.recordingsDirectory, recording.relativePath)
  await mkdir(path.dirname(filePath), { recursive: true })
  await writeFile(filePath, content)
  await writeFile(getThumbnailPath(filePath), 'thumbnail')
  await saveRecording(database, recording)
  await assignThumbnailToken(database, recording.id)

  return (await api.get(`/recordings/${recording.id}`).expect(200)).body
}
