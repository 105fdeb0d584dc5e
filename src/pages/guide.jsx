import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { IconButton } from '#app/components/common/icon-button.jsx'
import { QueryResult } from '#app/components/common/query-result.jsx'
import { SkeletonRows } from '#app/components/common/skeleton-rows.jsx'
import { ChannelGroupPicker } from '#app/components/guide/channel-group-picker.jsx'
import { GuideGrid } from '#app/components/guide/guide-grid.jsx'
import { NoChannels } from '#app/components/guide/no-channels.jsx'
import { TabPage } from '#app/components/layout/tab-page.jsx'
import { useChannelGroup } from '#app/hooks/use-channel-group.js'
import { paths } from '#app/navigation/paths.js'
import { serverApi } from '#app/store/server-api.js'

export function GuidePage () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { groups, groupId, selectGroup, channelsQuery } = useChannelGroup()

  function refreshPage () {
    dispatch(serverApi.util.invalidateTags(['Programs', 'Upcoming']))
    return channelsQuery.refetch()
  }

  function renderChannels (channels) {
    if (channels.length === 0) return <NoChannels channelsQuery={channelsQuery} />
    return <GuideGrid channels={channels} groupId={groupId} onRefresh={refreshPage} />
  }

  const actions = (
    <>
      <ChannelGroupPicker groups={groups} groupId={groupId} onChange={selectGroup} />
      <IconButton icon='magnify' label='Search' onPress={() => navigate(paths.search)} />
    </>
  )

  return (
    <TabPage title='Guide' actions={actions}>
      <QueryResult query={channelsQuery} skeleton={<SkeletonRows picture='logo' />}>
        {renderChannels}
      </QueryResult>
    </TabPage>
  )
}
