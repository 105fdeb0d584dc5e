import { mapUncPath } from './share-urls.js'

/**
 * @typedef {import('#app/api/generated-types').components['schemas']} Schemas
 * @typedef {import('#app/storage/settings.js').ShareMapping} ShareMapping
 */

/**
 * Returns the URL to play a recording from, or null when its path is not on a network share.
 * @param {Schemas['Recording']} recording
 * @param {{ shareMappings: ShareMapping[], prefersStreaming: boolean }} options
 */
export function getRecordingUrl (recording, { shareMappings, prefersStreaming }) {
  // Players stop a growing file on a share at the length that it had when they opened it.
  const shouldStream = prefersStreaming || recording.status === 'recording'
  if (shouldStream && recording.httpUrl) return recording.httpUrl
  return mapUncPath(recording.filePath, shareMappings)
}

/**
 * Returns the URL to play a live stream from, or null when it has none that a player can open.
 * @param {Schemas['LiveStream']} liveStream
 * @param {ShareMapping[]} shareMappings
 */
export function getLiveStreamUrl ({ rtspUrl, httpUrl, tsPath }, shareMappings) {
  return rtspUrl ?? httpUrl ?? (tsPath && mapUncPath(tsPath, shareMappings))
}
