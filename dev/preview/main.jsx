import AsyncStorage from '@react-native-async-storage/async-storage'
import { createRoot } from 'react-dom/client'

import { App } from '#app/app.jsx'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { applyLaunchState } from './launch-state.js'

const deviceAdapters = createStandInAdapters({
  keyValueStorage: AsyncStorage,
  passwordStorage: AsyncStorage
})

// The control page and the browser tests read and set the stand-ins. The event lets them do so
// before the app starts.
window.standIns = deviceAdapters
window.top.dispatchEvent(new CustomEvent('standinscreated', { detail: deviceAdapters }))

await applyLaunchState(deviceAdapters)

const initialPath = new URLSearchParams(window.location.search).get('path') ?? undefined
createRoot(document.getElementById('root')).render(
  <App deviceAdapters={deviceAdapters} initialPath={initialPath} />
)
