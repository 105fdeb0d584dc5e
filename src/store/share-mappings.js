import { v4 as createUuid } from '@lukeed/uuid'
import { createSelector } from '@reduxjs/toolkit'

import { selectActiveServerId } from './servers.js'
import { updateSettings, upsertItem } from './settings.js'

/** Selects the share mappings of the active server. */
export const selectShareMappings = createSelector(
  [(state) => state.settings.shareMappings, selectActiveServerId],
  (shareMappings, serverId) => shareMappings.filter((mapping) => mapping.serverId === serverId)
)

export function saveShareMapping ({ id = createUuid(), serverId, uncPrefix, replaceWith }) {
  return updateSettings(({ shareMappings }) => {
    upsertItem(shareMappings, { id, serverId, uncPrefix, replaceWith })
  })
}

export function deleteShareMapping (shareMappingId) {
  return updateSettings((settings) => {
    settings.shareMappings = settings.shareMappings.filter(({ id }) => id !== shareMappingId)
  })
}
