import { randomUUID } from 'node:crypto'

import { DEFAULT_SETTINGS } from '#app/storage/settings.js'
import { AIRCHECK_LOGIN, KODI_LOGIN } from '#dev/logins.js'
import { SHARE_UNC_PATH } from './aircheck-server.js'

/**
 * Returns what the preview writes to its storage before it starts the app: settings that point
 * at `stack`, and their passwords. The preview applies each `id` once, so a reload keeps changes.
 */
export function buildLaunchState (stack, {
  isFirstLaunch = false,
  serverKinds = ['aircheck', 'argus'],
  mediaCenterCount = 1,
  shareMappings = [{ uncPrefix: SHARE_UNC_PATH, replaceWith: 'smb://nas/tv' }],
  prefersStreaming = false,
  preferences = {}
} = {}) {
  const id = randomUUID()
  if (isFirstLaunch) return { id, settings: null, passwords: {} }

  const servers = serverKinds.map((kind, index) => (
    { ...buildServer(stack, kind), prefersStreaming, isActive: index === 0, lastOkAt: null }
  ))
  const mediaCenters = [
    { ...buildMediaCenter(stack.kodi), id: 'living-room', name: 'Living room', isDefault: true },
    { ...buildMediaCenter(stack.secondKodi), id: 'bedroom', name: 'Bedroom', isDefault: false }
  ]
  const settings = {
    ...DEFAULT_SETTINGS,
    servers,
    mediaCenters: mediaCenters.slice(0, mediaCenterCount),
    shareMappings: shareMappings.map((mapping) => (
      { id: randomUUID(), serverId: servers[0].id, ...mapping }
    )),
    preferences: { ...DEFAULT_SETTINGS.preferences, ...preferences }
  }
  const passwords = { aircheck: AIRCHECK_LOGIN.password }
  for (const mediaCenter of settings.mediaCenters) passwords[mediaCenter.id] = KODI_LOGIN.password

  return { id, settings, passwords }
}

function buildServer (stack, kind) {
  const { host, port, username = '' } = kind === 'argus' ? stack.argus : stack.server
  const name = kind === 'argus' ? 'ARGUS TV' : 'Home server'
  return { id: kind, kind, name, host, port, username }
}

function buildMediaCenter ({ host, port, switches }) {
  return { host, port, username: KODI_LOGIN.username, apiVersion: String(switches.version) }
}
