const RELEASE_TIMEOUT_MS = 30_000

/**
 * Releases `stream` with one retry. Rejects when both attempts fail or `RELEASE_TIMEOUT_MS` passes.
 * @param {object} client The client of the server that tuned `stream`.
 * @param {import('#app/api/generated-types').components['schemas']['LiveStream']} stream
 */
export async function releaseStream (client, stream) {
  const sendRelease = () => client.releaseLiveStream({ liveStreamId: stream.id })

  let timeoutId
  const timeout = new Promise((resolve, reject) => {
    const message = `Release of stream ${stream.id} timed out after ${RELEASE_TIMEOUT_MS} ms`
    timeoutId = setTimeout(() => reject(new Error(message)), RELEASE_TIMEOUT_MS)
  })

  try {
    await Promise.race([sendRelease().catch(sendRelease), timeout])
  } finally {
    clearTimeout(timeoutId)
  }
}
