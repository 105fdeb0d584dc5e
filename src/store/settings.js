import { createNextState, createSlice } from '@reduxjs/toolkit'
import pLimit from 'p-limit'

import { DEFAULT_SETTINGS, writeSettings } from '#app/storage/settings.js'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsSaved: (state, action) => action.payload
  }
})

const runExclusively = pLimit(1)

/**
 * Applies the Immer `recipe` to the settings. The store changes only after the storage has the
 * result, so a failed write rejects and the screens never show unsaved settings.
 */
export function updateSettings (recipe) {
  return (dispatch, getState, { deviceAdapters }) => runExclusively(async () => {
    const settings = createNextState(getState().settings, recipe)
    await writeSettings(deviceAdapters.keyValueStorage, settings)
    dispatch(settingsSlice.actions.settingsSaved(settings))
  })
}

/** Merges `item` into the element of `items` that has its id, or appends it with `defaults`. */
export function upsertItem (items, item, defaults = {}) {
  const existingItem = items.find(({ id }) => id === item.id)
  if (existingItem) {
    Object.assign(existingItem, item)
  } else {
    items.push({ ...defaults, ...item })
  }
}
