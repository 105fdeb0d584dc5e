import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useDispatch } from 'react-redux'

import { Button } from '#app/components/common/button.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useGuidePage } from '#app/hooks/use-guide-page.js'
import { serverApi } from '#app/store/server-api.js'
import { spacing } from '#app/styles/metrics.js'
import { CHANNEL_COLUMN_WIDTH } from './grid-styles.js'

const NOT_SAVED_MESSAGE = 'This part of the guide is not saved on the phone.'

/**
 * Reports that the programs of `channels` on `day` failed to load and are not saved. It floats
 * above the grid, so that the user can still scroll to the parts that are.
 */
export function GuideErrorCard ({ channels, day }) {
  const { colors, shadows } = useTheme()
  const dispatch = useDispatch()
  const { query } = useGuidePage({ channels, day })
  if (query.data || query.isLoading) return null

  const isUnreachable = query.error.code === 'unreachable'
  const surfaceStyle = {
    backgroundColor: colors.raisedSurface,
    borderColor: colors.border,
    boxShadow: shadows.overlay
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View role='alert' aria-live='polite' style={[styles.card, surfaceStyle]}>
        <Text variant='title'>{isUnreachable ? 'No connection' : 'Could not load'}</Text>
        <Text variant='secondary'>{isUnreachable ? NOT_SAVED_MESSAGE : query.error.message}</Text>
        <Button
          variant='primary'
          label='Try again'
          loading={query.isFetching}
          onPress={() => dispatch(serverApi.util.invalidateTags(['Programs']))}
          style={styles.button}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    left: CHANNEL_COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none'
  },
  card: { width: '100%', maxWidth: 320, gap: spacing.sm, padding: spacing.lg, borderWidth: 1 },
  button: { marginTop: spacing.sm }
})
