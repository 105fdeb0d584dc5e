import { useLayoutEffect, useRef, useState } from 'react'
import { useWindowDimensions } from 'react-native'

import { COMPACT_MAX_FONT_SCALE } from '#app/styles/metrics.js'
import { clamp } from '#app/utils/clamp.js'

const BASE_ROW_HEIGHT = 64
const OVERSCAN_ROW_COUNT = 5

/**
 * Tracks the vertical scroll view of the guide, which takes `scrollViewProps`, and returns it to
 * the top when `groupId` changes. `mountedRows` excludes its `stopIndex`.
 */
export function useChannelAxis ({ rowCount, groupId }) {
  const { height, fontScale } = useWindowDimensions()
  const rowScale = clamp(fontScale, 1, COMPACT_MAX_FONT_SCALE)
  const rowHeight = Math.round(BASE_ROW_HEIGHT * rowScale)

  const scrollViewRef = useRef(null)
  const [scrolledRowCount, setScrolledRowCount] = useState(0)

  useLayoutEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false })
    setScrolledRowCount(0)
  }, [groupId])

  function handleScroll (event) {
    setScrolledRowCount(Math.max(0, Math.round(event.nativeEvent.contentOffset.y / rowHeight)))
  }

  const topIndex = Math.min(scrolledRowCount, rowCount - 1)
  const mountedRows = {
    startIndex: Math.max(0, topIndex - OVERSCAN_ROW_COUNT),
    stopIndex: Math.min(rowCount, topIndex + Math.ceil(height / rowHeight) + OVERSCAN_ROW_COUNT)
  }

  const scrollViewProps = { ref: scrollViewRef, onScroll: handleScroll, scrollEventThrottle: 16 }
  return { rowHeight, topIndex, mountedRows, scrollViewProps }
}
