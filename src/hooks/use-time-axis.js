import { startOfDay } from 'date-fns'
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { Animated, useWindowDimensions } from 'react-native'

import { getNowTarget } from '#app/guide/scroll-targets.js'
import {
  SLOT_DURATION_MS, SLOT_WIDTH, createTimeline, floorToSlot, getOffset, getTimeAtOffset,
  intersectIntervals
} from '#app/guide/timeline.js'

const OVERSCAN_SLOT_COUNT = 3
const STALE_POSITION_MS = 30 * 60_000
// Android rounds an offset to device pixels, which can put it just before the requested slot.
const ROUNDING_TOLERANCE_MS = 15_000

/**
 * Tracks the horizontal scroll view of the guide, which takes `scrollViewProps`.
 *
 * `scrollX` follows it on the UI thread. `edgeMs`, the time at the left edge, and
 * `mountedInterval` change only once a slot, so React does not render on every frame.
 */
export function useTimeAxis (now) {
  const nowMs = now.getTime()
  const todayMs = startOfDay(now).getTime()
  const timeline = useMemo(() => createTimeline(todayMs), [todayMs])
  const { width } = useWindowDimensions()

  const scrollViewRef = useRef(null)
  const [slotStartMs, setSlotStartMs] = useState(() => getNowTarget(timeline, nowMs))
  const [initialOffset] = useState(() => ({ x: getOffset(timeline, slotStartMs), y: 0 }))
  const [scrollX] = useState(() => new Animated.Value(initialOffset.x))
  const exactEdgeMsRef = useRef(slotStartMs)
  const previousNowMsRef = useRef(nowMs)

  const trackOffset = useCallback((offset) => {
    exactEdgeMsRef.current = getTimeAtOffset(timeline, offset)
    setSlotStartMs(floorToSlot(timeline, exactEdgeMsRef.current + ROUNDING_TOLERANCE_MS))
  }, [timeline])

  const handleScroll = useMemo(
    () => Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
      useNativeDriver: true,
      listener: (event) => trackOffset(event.nativeEvent.contentOffset.x)
    }),
    [scrollX, trackOffset]
  )

  const scrollToTime = useCallback((timeMs) => {
    const offset = Math.max(0, getOffset(timeline, timeMs))
    scrollViewRef.current.scrollTo({ x: offset, animated: false })
    trackOffset(offset)
  }, [timeline, trackOffset])

  // Runs on mount, and at midnight, when the timeline loses a day and every offset shifts.
  useLayoutEffect(() => scrollToTime(exactEdgeMsRef.current), [scrollToTime])

  // `now` stands still while the page is hidden, so a large step means that the user is back.
  useLayoutEffect(() => {
    const isPositionStale = nowMs - previousNowMsRef.current > STALE_POSITION_MS
    previousNowMsRef.current = nowMs
    if (isPositionStale && exactEdgeMsRef.current < nowMs) {
      scrollToTime(getNowTarget(timeline, nowMs))
    }
  }, [nowMs, timeline, scrollToTime])

  const edgeMs = floorToSlot(timeline, slotStartMs)
  const mountedInterval = intersectIntervals(timeline, {
    startMs: edgeMs - OVERSCAN_SLOT_COUNT * SLOT_DURATION_MS,
    stopMs: edgeMs + (Math.ceil(width / SLOT_WIDTH) + OVERSCAN_SLOT_COUNT) * SLOT_DURATION_MS
  })

  // Android runs a `scrollTo` that precedes the mount a frame late; `contentOffset` has no delay.
  const scrollViewProps = {
    ref: scrollViewRef,
    contentOffset: initialOffset,
    onScroll: handleScroll,
    scrollEventThrottle: 16
  }

  return { timeline, edgeMs, mountedInterval, scrollX, scrollViewProps, scrollToTime }
}
