import { RefreshControl as NativeRefreshControl } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useAsyncAction } from '#app/hooks/use-async-action.js'

/**
 * Pull to refresh, which spins until the promise of `onRefresh` settles. On Android the scroll
 * view passes its own style and content in `controlProps`.
 */
export function RefreshControl ({ onRefresh, ...controlProps }) {
  const { colors } = useTheme()
  const refresh = useAsyncAction(onRefresh)

  return (
    <NativeRefreshControl
      refreshing={refresh.isPending}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raisedSurface}
      onRefresh={() => refresh.run()}
      {...controlProps}
    />
  )
}
