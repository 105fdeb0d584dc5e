import { DEFAULT_SETTINGS } from '#app/storage/settings.js'
import { updateSettings } from './settings.js'

export const selectPreferences = (state) => state.settings.preferences
export const selectUsageCounts = (state) => state.settings.usageCounts

/** Merges `changes` into the preferences. Turning `analyticsOptIn` off deletes the counts. */
export function updatePreferences (changes) {
  return updateSettings((settings) => {
    Object.assign(settings.preferences, changes)
    if (!settings.preferences.analyticsOptIn) settings.usageCounts = DEFAULT_SETTINGS.usageCounts
  })
}

/**
 * Increments a usage count if the user has opted in. Never rejects.
 * @param {'plays' | 'casts' | 'failedRequests'} countName
 */
export function countUsage (countName) {
  return async (dispatch, getState) => {
    if (!selectPreferences(getState()).analyticsOptIn) return
    await dispatch(updateSettings(({ preferences, usageCounts }) => {
      // An opt-out may have been queued ahead of this update.
      if (preferences.analyticsOptIn) usageCounts[countName] += 1
    })).catch((error) => console.warn(`Failed to save usage count ${countName}`, error))
  }
}
