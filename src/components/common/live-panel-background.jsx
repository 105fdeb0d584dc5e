import { memo, useId, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Line, RadialGradient, Rect, Stop } from 'react-native-svg'

import { liveColors } from '#app/styles/color-roles.js'

/** A radial gradient under scanlines, which are the dashes of one line as wide as the panel. */
export const LivePanelBackground = memo(function LivePanelBackground () {
  const gradientId = useId()
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 })

  return (
    <View
      aria-hidden
      style={styles.background}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient id={gradientId} cx='50%' cy='50%' r='70%'>
            <Stop offset='0' stopColor={liveColors.raisedSurface} />
            <Stop offset='1' stopColor={liveColors.background} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        <Line
          x1={width / 2}
          x2={width / 2}
          y2={height}
          stroke={liveColors.background}
          strokeOpacity={0.5}
          strokeWidth={width}
          strokeDasharray='1 2'
        />
      </Svg>
    </View>
  )
})

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' }
})
