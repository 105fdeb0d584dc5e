import { v4 as createUuid } from '@lukeed/uuid'
import { createAction } from '@reduxjs/toolkit'

import { deleteServerData } from '#app/storage/server-data.js'
import { findActiveServer } from '#app/storage/settings.js'
import { evictClient } from './clients.js'
import { writePassword } from './passwords.js'
import { updateSettings, upsertItem } from './settings.js'

export const selectServers = (state) => state.settings.servers
export const selectActiveServer = (state) => findActiveServer(state.settings)
export const selectActiveServerId = (state) => selectActiveServer(state)?.id

export const serverSaved = createAction('servers/serverSaved')

/** Creates or updates a server and resolves with its id. The first server becomes active. */
export function saveServer ({ id = createUuid(), password, ...fields }) {
  return async (dispatch) => {
    await dispatch(writePassword(id, password))
    await dispatch(updateSettings(({ servers }) => {
      const defaults = { isActive: servers.length === 0, prefersStreaming: false, lastOkAt: null }
      upsertItem(servers, { id, ...fields }, defaults)
    }))
    dispatch(evictClient(id))
    dispatch(serverSaved(id))
    return id
  }
}

export function activateServer (serverId) {
  return updateSettings(({ servers }) => {
    for (const server of servers) server.isActive = server.id === serverId
  })
}

export function markServerReached (serverId) {
  return updateSettings(({ servers }) => {
    const server = servers.find(({ id }) => id === serverId)
    if (server) server.lastOkAt = new Date().toISOString()
  })
}

/** Deletes a server with its password, share mappings and saved data. */
export function deleteServer (serverId) {
  return async (dispatch, getState, { deviceAdapters }) => {
    await dispatch(updateSettings((settings) => {
      settings.servers = settings.servers.filter(({ id }) => id !== serverId)
      settings.shareMappings = settings.shareMappings.filter(
        (mapping) => mapping.serverId !== serverId
      )
      if (settings.servers.length > 0 && !findActiveServer(settings)) {
        settings.servers[0].isActive = true
      }
    }))
    dispatch(evictClient(serverId))
    await deviceAdapters.secureStorage.deletePassword(serverId)
    await deleteServerData(deviceAdapters.keyValueStorage, serverId)
  }
}
