import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { paths } from '#app/navigation/paths.js'

/** Fills a page whose `channelsQuery` returned an empty list. */
export function NoChannels ({ channelsQuery }) {
  const navigate = useNavigate()

  return (
    <EmptyState
      icon='television-off'
      title='No channels yet'
      message='They appear here once the server has found the channels of your tuner.'
    >
      <Button
        variant='primary'
        label='Check again'
        loading={channelsQuery.isFetching}
        onPress={() => channelsQuery.refetch()}
      />
      <Button variant='text' label='Server status' onPress={() => navigate(paths.serverStatus)} />
    </EmptyState>
  )
}
