import { v4 as createUuid } from '@lukeed/uuid'
import { createAction } from '@reduxjs/toolkit'

import { evictClient } from './clients.js'
import { writePassword } from './passwords.js'
import { updateSettings, upsertItem } from './settings.js'

export const selectMediaCenters = (state) => state.settings.mediaCenters

export const mediaCentersEdited = createAction('mediaCenters/mediaCentersEdited')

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
    dispatch(mediaCentersEdited())
    return id
  }
}

/**
 * Stores what the app has learned about a media center. Never rejects.
 * @param {string} mediaCenterId
 * @param {{ apiVersion?: string, lastCast?: object }} details
 */
export function saveMediaCenterDetails (mediaCenterId, details) {
  return async (dispatch) => {
    await dispatch(updateSettings(({ mediaCenters }) => {
      const mediaCenter = mediaCenters.find(({ id }) => id === mediaCenterId)
      if (mediaCenter) Object.assign(mediaCenter, details)
    })).catch((error) => console.warn(`Failed to update media center ${mediaCenterId}`, error))
  }
}

export function deleteMediaCenter (mediaCenterId) {
  return async (dispatch, getState, { deviceAdapters }) => {
    await dispatch(updateSettings((settings) => {
      settings.mediaCenters = settings.mediaCenters.filter(({ id }) => id !== mediaCenterId)
      ensureDefault(settings.mediaCenters)
    }))
    dispatch(evictClient(mediaCenterId))
    dispatch(mediaCentersEdited())
    await deviceAdapters.secureStorage.deletePassword(mediaCenterId)
  }
}

function ensureDefault (mediaCenters) {
  if (mediaCenters.length > 0 && !mediaCenters.some(({ isDefault }) => isDefault)) {
    mediaCenters[0].isDefault = true
  }
}
