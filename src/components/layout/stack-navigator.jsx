import { useLayoutEffect } from 'react'
import { Keyboard } from 'react-native'

import { TouchGuard } from '#app/components/common/touch-guard.jsx'
import { useMountedPages } from '#app/hooks/use-mounted-pages.js'
import { useServerSync } from '#app/hooks/use-server-sync.js'
import { PageLayer } from './page-layer.jsx'
import { RoutePage } from './route-page.jsx'
import { TabNavigator } from './tab-navigator.jsx'

/** Stacks pages on top of the tabs, so that going back finds each one as the user left it. */
export function StackNavigator ({ routes }) {
  const { location: currentLocation, tabPath, tabLocations, stack } = useMountedPages()
  useServerSync()

  // The input of a covered page would keep the keyboard open. A layout effect is cleaned up
  // before an input of the next page takes the focus.
  useLayoutEffect(() => () => Keyboard.dismiss(), [currentLocation])

  return (
    <>
      <PageLayer visible={stack.length === 0}>
        <TabNavigator
          routes={routes}
          locations={Object.values(tabLocations)}
          selectedPath={tabPath}
        />
      </PageLayer>
      {stack.map((location) => (
        <PageLayer key={location.key} visible={location === currentLocation}>
          <RoutePage routes={routes} location={location} />
        </PageLayer>
      ))}
      <TouchGuard contentKey={stack.length} />
    </>
  )
}
