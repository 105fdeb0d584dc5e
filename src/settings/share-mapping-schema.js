import { z } from 'zod'

import { splitPath } from '#app/playback/share-urls.js'

const uncPrefixSchema = z
  .string()
  .trim()
  .regex(/^[\\/]{2}[^\\/:?\s]+([\\/]|$)/, String.raw`Enter a network path such as \\nas\tv`)
  .transform(normalizeUncPath)

const shareUrlSchema = z
  .string()
  .trim()
  .regex(/^smb:\/\/[^\\/\s]+([\\/]|$)/i, 'Enter an address such as smb://nas/tv')
  // Share mappings are stored unencrypted.
  .refine((text) => !/^smb:\/\/[^/]*:[^/]*@/i.test(text), 'Save the password in Kodi or the player')
  .transform(normalizeShareUrl)

/**
 * Returns the schema of a share mapping, which normalizes slashes and the URL scheme.
 * @param {import('#app/storage/settings.js').ShareMapping[]} otherMappings Of the same server.
 */
export function createShareMappingSchema (otherMappings) {
  const usedPrefixes = otherMappings.map(({ uncPrefix }) => uncPrefix.toLowerCase())
  const isUnused = (uncPrefix) => !usedPrefixes.includes(uncPrefix.toLowerCase())

  return z.object({
    uncPrefix: uncPrefixSchema.refine(isUnused, 'Another mapping already has this path'),
    replaceWith: shareUrlSchema
  })
}

function normalizeUncPath (path) {
  return '\\\\' + splitPath(path).join('\\')
}

function normalizeShareUrl (url) {
  const path = url.replace(/^smb:/i, '')
  return `smb://${splitPath(path).join('/')}`
}
