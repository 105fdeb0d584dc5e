import { createSlice } from '@reduxjs/toolkit'

import { isAnyAlertEnabled } from '#app/alerts/alert-preferences.js'
import { selectPreferences, updatePreferences } from './preferences.js'
import { selectActiveServer } from './servers.js'

/** The notification permission, which is null until it has been read. */
export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { hasPermission: null },
  reducers: {
    permissionRead: (state, { payload: hasPermission }) => {
      state.hasPermission = hasPermission
    }
  }
})

/** Android reports a permission that was never requested as denied, which is no refusal yet. */
export function selectIsPermissionDenied (state) {
  return state.alerts.hasPermission === false && selectPreferences(state).hasRequestedNotifications
}

/** Selects a key that identifies the polled server and its address, or null when none is polled. */
export function selectPollTarget (state) {
  const server = selectActiveServer(state)
  const isEnabled = isAnyAlertEnabled(selectPreferences(state))
  if (!server || !isEnabled || state.alerts.hasPermission === false) return null
  return `${server.id}/${server.host}/${server.port}`
}

export function refreshNotificationPermission () {
  return async (dispatch, getState, { deviceAdapters: { notifications } }) => {
    dispatch(alertsSlice.actions.permissionRead(await notifications.hasPermission()))
  }
}

/**
 * Saves an alert toggle. Turning one on requests the notification permission if it is missing.
 * @param {{ preference: 'alertStart' | 'alertEnd' | 'alertSchedule', isEnabled: boolean }} toggle
 */
export function setAlertEnabled ({ preference, isEnabled }) {
  return async (dispatch, getState, { deviceAdapters: { notifications } }) => {
    const changes = { [preference]: isEnabled }
    if (isEnabled) {
      dispatch(alertsSlice.actions.permissionRead(await notifications.requestPermission()))
      changes.hasRequestedNotifications = true
    }
    await dispatch(updatePreferences(changes))
  }
}
