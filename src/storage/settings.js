import { readValue, writeValue } from './versioned-values.js'

const SETTINGS_KEY = 'settings'

/**
 * Passwords are not part of the settings: the secure storage holds each under its owner's id.
 *
 * @typedef {{
 *   id: string, name: string, kind: 'aircheck' | 'argus', host: string, port: number,
 *   username: string, prefersStreaming: boolean, isActive: boolean, lastOkAt: string | null
 * }} ServerConfig
 * @typedef {{
 *   id: string, name: string, host: string, port: number, username: string,
 *   apiVersion: string | null, isDefault: boolean, lastCast?: LastCast
 * }} MediaCenterHost `apiVersion` is Kodi's application version, such as `20.1`.
 * @typedef {{
 *   file: string, title: string, subtitle?: string, serverId: string, recordingId?: string,
 *   wasGrowing: boolean
 * }} LastCast `file` is the URL as Kodi reports it. `wasGrowing`: the recording had not ended.
 * @typedef {{ id: string, serverId: string, uncPrefix: string, replaceWith: string }} ShareMapping
 */
export const DEFAULT_SETTINGS = {
  /** @type {ServerConfig[]} */
  servers: [],
  /** @type {MediaCenterHost[]} */
  mediaCenters: [],
  /** @type {ShareMapping[]} */
  shareMappings: [],
  preferences: {
    alertStart: false,
    alertEnd: false,
    alertSchedule: false,
    pollMinutes: 5,
    hasRequestedNotifications: false,
    analyticsOptIn: false
  },
  usageCounts: { plays: 0, casts: 0, failedRequests: 0 }
}

export async function readSettings (keyValueStorage) {
  return (await readValue(keyValueStorage, SETTINGS_KEY)) ?? DEFAULT_SETTINGS
}

export function writeSettings (keyValueStorage, settings) {
  return writeValue(keyValueStorage, SETTINGS_KEY, settings)
}

/** @returns {ServerConfig | undefined} */
export function findActiveServer (settings) {
  return settings.servers.find((server) => server.isActive)
}
