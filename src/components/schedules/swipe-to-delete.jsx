import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useTheme } from 'react-native-paper'

import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { spacing } from '#app/styles/metrics.js'

/**
 * Calls `onDelete`, which asks for confirmation, after a swipe to the left. `children` is a
 * function of `{ isSwiped }`, so that the release of a swipe need not count as a press.
 */
export function SwipeToDelete ({ disabled, onDelete, children }) {
  const { colors } = useTheme()
  const swipeableRef = useRef(null)
  const [isSwiped, setIsSwiped] = useState(false)

  function handleOpen () {
    swipeableRef.current?.close()
    onDelete()
  }

  function renderAction () {
    return (
      <View aria-hidden style={[styles.action, { backgroundColor: colors.error }]}>
        <Icon name='trash-can-outline' color='onError' />
        <Text variant='label' color='onError'>Delete</Text>
      </View>
    )
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!disabled}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableOpen={handleOpen}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      {children({ isSwiped })}
    </ReanimatedSwipeable>
  )
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl
  }
})
