import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { QueryResult } from '#app/components/common/query-result.jsx'
import { RefreshControl } from '#app/components/common/refresh-control.jsx'
import { SkeletonRows } from '#app/components/common/skeleton-rows.jsx'
import { TouchGuard } from '#app/components/common/touch-guard.jsx'
import { ChannelGroupPicker } from '#app/components/guide/channel-group-picker.jsx'
import { NoChannels } from '#app/components/guide/no-channels.jsx'
import { RefreshErrorBanner } from '#app/components/layout/refresh-error-banner.jsx'
import { TabPage } from '#app/components/layout/tab-page.jsx'
import { ChannelList } from '#app/components/live-tv/channel-list.jsx'
import { LiveSession } from '#app/components/live-tv/live-session.jsx'
import { useChannelGroup } from '#app/hooks/use-channel-group.js'
import { useCurrentPrograms } from '#app/hooks/use-current-programs.js'
import { useIsLandscape } from '#app/hooks/use-is-landscape.js'
import { useNow } from '#app/hooks/use-now.js'
import { useRequestedChannel } from '#app/hooks/use-requested-channel.js'
import { selectLiveSession } from '#app/store/live-session.js'

const CLOCK_INTERVAL_MS = 10_000

export function LiveTvPage () {
  const now = useNow(CLOCK_INTERVAL_MS)
  const isLandscape = useIsLandscape()
  const session = useSelector(selectLiveSession)
  const { groups, groupId, selectGroup, channelsQuery } = useChannelGroup()
  const { programsByChannelId, programsQuery } = useCurrentPrograms(now)
  useRequestedChannel()

  const skeleton = <SkeletonRows picture='logo' />

  function refreshPage () {
    return Promise.all([channelsQuery.refetch(), programsQuery.refetch()])
  }

  function renderChannels (channels) {
    if (channels.length === 0) return <NoChannels channelsQuery={channelsQuery} />
    if (programsQuery.isLoading) return skeleton
    return (
      <>
        {!channelsQuery.error && <RefreshErrorBanner query={programsQuery} />}
        <ChannelList
          key={groupId}
          channels={channels}
          programsByChannelId={programsByChannelId}
          now={now}
          refreshControl={<RefreshControl onRefresh={refreshPage} />}
        />
      </>
    )
  }

  return (
    <TabPage
      title='Live TV'
      actions={<ChannelGroupPicker groups={groups} groupId={groupId} onChange={selectGroup} />}
    >
      <View style={[styles.fill, isLandscape && styles.landscape]}>
        <View style={styles.fill}>
          <QueryResult query={channelsQuery} skeleton={skeleton}>{renderChannels}</QueryResult>
        </View>
        {session && (
          <LiveSession
            session={session}
            program={programsByChannelId.get(session.channelId)?.current}
            style={isLandscape ? styles.sidePanel : styles.bottomPanel}
          />
        )}
        <TouchGuard contentKey={Boolean(session)} />
      </View>
    </TabPage>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' },
  bottomPanel: { maxHeight: '65%' },
  sidePanel: { width: '45%' }
})
