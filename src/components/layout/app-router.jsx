import { Provider } from 'react-redux'
import { RouterProvider } from 'react-router-native'

import { DeviceAdaptersContext } from '#app/hooks/use-device-adapters.js'

const ROUTER_FUTURE_FLAGS = { v7_startTransition: false }

/** Renders the pages of `router` with access to `store` and `deviceAdapters`. */
export function AppRouter ({ router, store, deviceAdapters }) {
  return (
    <DeviceAdaptersContext value={deviceAdapters}>
      <Provider store={store}>
        <RouterProvider router={router} future={ROUTER_FUTURE_FLAGS} />
      </Provider>
    </DeviceAdaptersContext>
  )
}
