import path from 'node:path'

const MEDIA_PATH = '/api/v1/media'

/** Converts a row of `queries.js` to the API's Recording. */
export function serializeRecording ({ relativePath, videoToken, thumbnailToken, ...row }, config) {
  return {
    ...row,
    filePath: relativePath ? buildFilePath(relativePath, config) : '',
    httpUrl: relativePath && `${MEDIA_PATH}/recordings/${videoToken}/recording.ts`,
    thumbnailUrl: thumbnailToken && `${MEDIA_PATH}/thumbnails/${thumbnailToken}/thumbnail.jpg`
  }
}

/** Converts a row of `queries.js` and its recording session to the API's ActiveRecording. */
export function serializeActiveRecording (row, session) {
  return {
    recordingId: row.id,
    programTitle: row.title,
    channelId: row.channelId,
    channelName: row.channelName,
    start: row.start,
    stop: row.stop,
    state: session?.capture.getState() === 'interrupted' ? 'failed' : 'recording'
  }
}

function buildFilePath (relativePath, { recordingsUncPath, recordingsDirectory }) {
  if (recordingsUncPath) return path.win32.join(recordingsUncPath, relativePath)
  return path.resolve(recordingsDirectory, relativePath)
}
