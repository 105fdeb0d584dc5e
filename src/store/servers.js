import { v4 as createUuid } from '@lukeed/uuid'
import { createAction } from '@reduxjs/toolkit'

import { SERVER_KINDS } from '#app/api/recording-client.js'
import { formatAddress } from '#app/api/transport.js'
import { deleteServerData } from '#app/storage/server-data.js'
import { findActiveServer } from '#app/storage/settings.js'
import { evictClient } from './clients.js'
import { writePassword } from './passwords.js'
import { updateSettings, upsertItem } from './settings.js'

const NO_CAPABILITIES = {}

export const selectServers = (state) => state.settings.servers
export const selectActiveServer = (state) => findActiveServer(state.settings)
export const selectActiveServerId = (state) => selectActiveServer(state)?.id

export function selectCapabilities (state) {
  const server = selectActiveServer(state)
  return server ? SERVER_KINDS[server.kind].capabilities : NO_CAPABILITIES
}

export const serverSaved = createAction('servers/serverSaved')

/** A `predicate` for `startListening`. */
export function hasActiveServerChanged (action, state, previousState) {
  return selectActiveServerId(state) !== selectActiveServerId(previousState)
}

/**
 * Creates or updates a server and resolves with its id, which changes with its address. The first
 * server becomes active.
 */
export function saveServer ({ id = createUuid(), password, ...fields }) {
  return async (dispatch, getState) => {
    const savedServer = selectServers(getState()).find((server) => server.id === id)
    if (savedServer && formatAddress(savedServer) !== formatAddress(fields)) {
      return dispatch(replaceServer(id, { password, ...fields }))
    }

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

/**
 * Another server may answer at a changed address. A new id separates it from the saved data, the
 * alert state and the pending requests of `previousId`. The share mappings are kept.
 */
function replaceServer (previousId, { password, ...fields }) {
  return async (dispatch) => {
    const id = createUuid()
    await dispatch(writePassword(id, password))
    await dispatch(updateSettings(({ servers, shareMappings }) => {
      const server = servers.find((server) => server.id === previousId)
      Object.assign(server, fields, { id, lastOkAt: null })
      for (const mapping of shareMappings) {
        if (mapping.serverId === previousId) mapping.serverId = id
      }
    }))
    await dispatch(deleteLocalData(previousId))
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
  return async (dispatch) => {
    await dispatch(updateSettings((settings) => {
      settings.servers = settings.servers.filter(({ id }) => id !== serverId)
      settings.shareMappings = settings.shareMappings.filter(
        (mapping) => mapping.serverId !== serverId
      )
      if (settings.servers.length > 0 && !findActiveServer(settings)) {
        settings.servers[0].isActive = true
      }
    }))
    await dispatch(deleteLocalData(serverId))
  }
}

function deleteLocalData (serverId) {
  return async (dispatch, getState, { deviceAdapters }) => {
    dispatch(evictClient(serverId))
    await deviceAdapters.secureStorage.deletePassword(serverId)
    await deleteServerData(deviceAdapters.keyValueStorage, serverId)
  }
}
