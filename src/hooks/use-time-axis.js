import { startOfDay } from 'date-fns'
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { Animated, useWindowDimensions } from 'react-native'

import { getNowTarget } from '#app/guide/scroll-targets.js'
import {
  SLOT_DURATION_MS, SLOT_WIDTH, createTimeline, getOffset, getTimeAtOffset, intersectIntervals,
  roundToSlot
} from '#app/guide/timeline.js'

const OVERSCAN_SLOT_COUNT = 3
const STALE_POSITION_MS = 30 * 60_000

/**
 * Tracks the horizontal scroll view of the guide, which takes `scrollViewRef` and `handleScroll`.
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
  const [scrollX] = useState(() => new Animated.Value(getOffset(timeline, slotStartMs)))
  const exactEdgeMsRef = useRef(slotStartMs)
  const previousNowMsRef = useRef(nowMs)

  const trackOffset = useCallback((offset) => {
    exactEdgeMsRef.current = getTimeAtOffset(timeline, offset)
    setSlotStartMs(roundToSlot(timeline, exactEdgeMsRef.current))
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

  const edgeMs = roundToSlot(timeline, slotStartMs)
  const mountedInterval = intersectIntervals(timeline, {
    startMs: edgeMs - OVERSCAN_SLOT_COUNT * SLOT_DURATION_MS,
    stopMs: edgeMs + (Math.ceil(width / SLOT_WIDTH) + OVERSCAN_SLOT_COUNT) * SLOT_DURATION_MS
  })

  return { timeline, edgeMs, mountedInterval, scrollX, scrollViewRef, handleScroll, scrollToTime }
}
