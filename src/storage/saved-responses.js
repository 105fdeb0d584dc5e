import { differenceInDays } from 'date-fns'
import pLimit from 'p-limit'

import { splitIntoChunks } from '#app/utils/collections.js'
import { getServerKey } from './server-data.js'
import { listKeys, parseValue, readValue, serializeValue } from './versioned-values.js'

// Android cannot read back a value above about 2 MB. List items have no description, so each is
// about 1 KB and a chunk stays well under 1 MB.
const ITEMS_PER_CHUNK = 200
const EXPIRY_DAYS = 8

// A response spans several keys, so operations run one at a time.
const runExclusively = pLimit(1)

/**
 * @typedef {{ serverId: string, cacheKey: string }} ResponseId
 */

/**
 * Saves a server response as a header and one or more chunks.
 * @param {ResponseId & { data: object | object[], canExpire: boolean }} response
 */
export function writeSavedResponse (keyValueStorage, { data, canExpire, ...responseId }) {
  const isList = Array.isArray(data)
  const chunks = splitIntoChunks(isList ? data : [data], ITEMS_PER_CHUNK)
  const header = { savedAt: new Date().toISOString(), canExpire, isList, chunkCount: chunks.length }
  const chunkKeys = getChunkKeys(responseId, header)
  const entries = chunks.map((chunk, index) => [chunkKeys[index], serializeValue(chunk)])
  entries.push([getHeaderKey(responseId), serializeValue(header)])

  return runExclusively(async () => {
    const previousHeader = await readHeader(keyValueStorage, responseId)
    await keyValueStorage.setMany(Object.fromEntries(entries))
    if (previousHeader?.chunkCount > chunks.length) {
      const unusedKeys = getChunkKeys(responseId, previousHeader).slice(chunks.length)
      await keyValueStorage.removeMany(unusedKeys)
    }
  })
}

/**
 * Resolves with the saved data, or null when it is absent or unreadable.
 * @param {ResponseId} responseId
 */
export function readSavedResponse (keyValueStorage, responseId) {
  return runExclusively(async () => {
    const header = await readHeader(keyValueStorage, responseId)
    if (!header) return null

    const chunkKeys = getChunkKeys(responseId, header)
    const textsByKey = await keyValueStorage.getMany(chunkKeys)
    const items = chunkKeys.flatMap((key) => parseValue(textsByKey[key]))
    return header.isList ? items : items[0]
  }).catch(() => null)
}

/** Deletes the responses with `canExpire` that were saved more than `EXPIRY_DAYS` ago. */
export async function deleteExpiredResponses (keyValueStorage, serverId) {
  const headerPrefix = getHeaderKey({ serverId, cacheKey: '' })
  for (const headerKey of await listKeys(keyValueStorage, headerPrefix)) {
    const responseId = { serverId, cacheKey: headerKey.slice(headerPrefix.length) }
    await runExclusively(() => deleteIfExpired(keyValueStorage, responseId))
  }
}

async function deleteIfExpired (keyValueStorage, responseId) {
  const header = await readHeader(keyValueStorage, responseId)
  if (!header?.canExpire || differenceInDays(new Date(), header.savedAt) <= EXPIRY_DAYS) return
  await keyValueStorage.removeMany([getHeaderKey(responseId), ...getChunkKeys(responseId, header)])
}

function readHeader (keyValueStorage, responseId) {
  return readValue(keyValueStorage, getHeaderKey(responseId)).catch(() => null)
}

function getHeaderKey ({ serverId, cacheKey }) {
  return getServerKey(serverId, `response-headers/${cacheKey}`)
}

function getChunkKeys ({ serverId, cacheKey }, { chunkCount }) {
  return Array.from({ length: chunkCount }, (_, index) =>
    getServerKey(serverId, `response-chunks/${cacheKey}/${index}`)
  )
}
