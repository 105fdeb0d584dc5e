import { v4 as createUuid } from '@lukeed/uuid'

import { evictClient } from './clients.js'
import { writePassword } from './passwords.js'
import { updateSettings, upsertItem } from './settings.js'

export const selectMediaCenters = (state) => state.settings.mediaCenters

/** Creates or updates a media center and resolves with its id. */
export function saveMediaCenter ({ id = createUuid(), password, ...fields }) {
  return async (dispatch) => {
    await dispatch(writePassword(id, password))
    await dispatch(updateSettings(({ mediaCenters }) => {
      if (fields.isDefault) {
        for (const mediaCenter of mediaCenters) mediaCenter.isDefault = false
      }
      upsertItem(mediaCenters, { id, ...fields }, { apiVersion: null, isDefault: false })
      ensureDefault(mediaCenters)
    }))
    dispatch(evictClient(id))
    return id
  }
}

export function deleteMediaCenter (mediaCenterId) {
  return async (dispatch, getState, { deviceAdapters }) => {
    await dispatch(updateSettings((settings) => {
      settings.mediaCenters = settings.mediaCenters.filter(({ id }) => id !== mediaCenterId)
      ensureDefault(settings.mediaCenters)
    }))
    dispatch(evictClient(mediaCenterId))
    await deviceAdapters.secureStorage.deletePassword(mediaCenterId)
  }
}

function ensureDefault (mediaCenters) {
  if (mediaCenters.length > 0 && !mediaCenters.some(({ isDefault }) => isDefault)) {
    mediaCenters[0].isDefault = true
  }
}
