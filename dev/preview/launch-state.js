import { writeSettings } from '#app/storage/settings.js'

const LAUNCH_STATE_ID_KEY = 'preview/launchStateId'

/** Replaces the stored data with the control API's launch state, unless that was done before. */
export async function applyLaunchState ({ keyValueStorage, secureStorage }) {
  const response = await fetch('/control-api/launch-state')
  const { id, settings, passwords } = await response.json()
  if (id === await keyValueStorage.getItem(LAUNCH_STATE_ID_KEY)) return

  await keyValueStorage.removeMany(await keyValueStorage.getAllKeys())
  if (settings) await writeSettings(keyValueStorage, settings)
  for (const [ownerId, password] of Object.entries(passwords)) {
    await secureStorage.setPassword(ownerId, password)
  }
  await keyValueStorage.setItem(LAUNCH_STATE_ID_KEY, id)
}
