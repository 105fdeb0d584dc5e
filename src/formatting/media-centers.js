import { formatAddress } from '#app/api/transport.js'
import { joinLabels } from './labels.js'

/**
 * Returns `tv.home:8080 · Kodi 21.1`, or only the address until the media center has answered.
 * @param {import('#app/storage/settings.js').MediaCenterHost} mediaCenter
 */
export function formatMediaCenterDetails (mediaCenter) {
  const { apiVersion } = mediaCenter
  return joinLabels(formatAddress(mediaCenter), apiVersion && `Kodi ${apiVersion}`)
}
