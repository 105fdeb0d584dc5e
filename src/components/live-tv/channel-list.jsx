import { FlashList } from '@shopify/flash-list'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectTunedChannelId } from '#app/store/live-session.js'
import { ChannelRow } from './channel-row.jsx'

export function ChannelList ({ channels, programsByChannelId, now, refreshControl }) {
  const listRef = useRef(null)
  const [isLoaded, setIsLoaded] = useState(false)
  const [height, setHeight] = useState(0)
  const tunedChannelId = useSelector(selectTunedChannelId)
  const tunedIndex = channels.findIndex(({ id }) => id === tunedChannelId)

  // The panel of a tuned channel reduces `height`, which can hide the row that was just pressed.
  useEffect(() => {
    if (!isLoaded || height === 0 || tunedIndex === -1) return
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices()
    if (tunedIndex >= startIndex && tunedIndex < endIndex) return
    listRef.current.scrollToIndex({ index: tunedIndex, viewPosition: 1, animated: false })
  }, [isLoaded, height, tunedIndex])

  function renderRow ({ item: channel, index }) {
    const { current, next } = programsByChannelId.get(channel.id) ?? {}
    return (
      <ChannelRow
        channel={channel}
        current={current}
        next={next}
        now={now}
        isTuned={index === tunedIndex}
      />
    )
  }

  return (
    <View style={styles.list} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        data={channels}
        renderItem={renderRow}
        keyExtractor={(channel) => channel.id}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onLoad={() => setIsLoaded(true)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 }
})
