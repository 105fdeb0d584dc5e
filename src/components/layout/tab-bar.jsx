import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNavigate } from 'react-router-native'

import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { TABS } from '#app/navigation/tabs.js'
import { spacing } from '#app/styles/metrics.js'

// The five labels fill a 360-point bar at this scale.
const MAX_LABEL_FONT_SCALE = 1.2

/** The tabs, along the bottom edge or, when `vertical`, along the left edge. */
export function TabBar ({ selectedPath, vertical }) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const navigate = useNavigate()

  function selectTab (path) {
    if (path !== selectedPath) navigate(path, { replace: true })
  }

  function renderTab ({ path, label, icon }) {
    const isSelected = path === selectedPath
    const contentColor = isSelected ? 'selected' : 'secondaryText'
    const borders = vertical ? verticalBorders : horizontalBorders
    const tabStyle = {
      paddingBottom: spacing.sm + (vertical ? 0 : insets.bottom),
      backgroundColor: isSelected ? colors.background : colors.tintedSurface,
      borderColor: colors.border
    }

    return (
      <Touchable
        key={path}
        role='tab'
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => selectTab(path)}
        style={[styles.tab, isSelected ? borders.selected : borders.unselected, tabStyle]}
      >
        <Icon name={icon} color={contentColor} />
        <Text
          variant={isSelected ? 'strong' : 'metadata'}
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    )
  }

  return (
    <View role='tablist' style={vertical ? styles.verticalBar : styles.horizontalBar}>
      {TABS.map(renderTab)}
    </View>
  )
}

const styles = StyleSheet.create({
  horizontalBar: { flexDirection: 'row' },
  verticalBar: { width: 88 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm
  },
  label: { minWidth: 52, fontSize: 11, lineHeight: 16, textAlign: 'center' }
})

// The selected tab has no border towards the page. Padding replaces each absent border.
const horizontalBorders = StyleSheet.create({
  selected: { borderLeftWidth: 1, borderRightWidth: 1, paddingTop: spacing.sm + 1 },
  unselected: { borderTopWidth: 1, paddingHorizontal: 1 }
})

const verticalBorders = StyleSheet.create({
  selected: { borderTopWidth: 1, borderBottomWidth: 1, paddingRight: 1, flexBasis: 0 },
  unselected: { borderRightWidth: 1, flexBasis: 0 }
})
