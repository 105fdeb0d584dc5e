import { useSelector } from 'react-redux'

import { Banner } from '#app/components/layout/banner.jsx'
import { selectConnectionStatus } from '#app/store/connection.js'

/** Reports a failure of `programsQuery` that the connection banner does not explain. */
export function ProgramsErrorBanner ({ programsQuery }) {
  const isOnline = useSelector(selectConnectionStatus) === 'online'
  if (!programsQuery.error || !isOnline) return null

  return (
    <Banner
      icon='alert-outline'
      title='Programs not updated'
      message='You can still watch a channel.'
      actionLabel='Retry'
      loading={programsQuery.isFetching}
      onAction={() => programsQuery.refetch()}
    />
  )
}
