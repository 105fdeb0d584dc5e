import { FlashList } from '@shopify/flash-list'

import { ChannelRow } from './channel-row.jsx'

export function ChannelList ({ channels, programsByChannelId, now, refreshControl }) {
  function renderRow ({ item: channel }) {
    const { current, next } = programsByChannelId.get(channel.id) ?? {}
    return <ChannelRow channel={channel} current={current} next={next} now={now} />
  }

  return (
    <FlashList
      data={channels}
      renderItem={renderRow}
      keyExtractor={(channel) => channel.id}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
    />
  )
}
