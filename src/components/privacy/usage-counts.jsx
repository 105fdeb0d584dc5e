import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { Text } from '#app/components/common/text.jsx'
import { selectUsageCounts } from '#app/store/preferences.js'
import { spacing } from '#app/styles/metrics.js'

const COUNTS = [
  { countName: 'plays', label: 'Played on phone' },
  { countName: 'casts', label: 'Played on the TV' },
  { countName: 'failedRequests', label: 'Failed requests' }
]

const MIN_TILE_WIDTH = 88

export function UsageCounts () {
  const { colors } = useTheme()
  const usageCounts = useSelector(selectUsageCounts)
  const { fontScale } = useWindowDimensions()
  const tileStyle = {
    flexBasis: MIN_TILE_WIDTH * fontScale,
    backgroundColor: colors.raisedSurface,
    borderColor: colors.border
  }

  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        {COUNTS.map(({ countName, label }) => (
          <View
            key={countName}
            accessible
            aria-label={`${label}: ${usageCounts[countName]}`}
            style={[styles.tile, tileStyle]}
          >
            <Text variant='title'>{usageCounts[countName]}</Text>
            <Text variant='metadata' color='secondaryText'>{label}</Text>
          </View>
        ))}
      </View>
      <Text variant='metadata'>Nothing is sent anywhere. Turning this off deletes the counts.</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, padding: spacing.sm, borderWidth: 1 }
})
