import { useDispatch, useSelector } from 'react-redux'

import { formatAge } from '#app/formatting/days.js'
import { useAsyncAction } from '#app/hooks/use-async-action.js'
import { useNow } from '#app/hooks/use-now.js'
import { callActiveServer } from '#app/store/server-api.js'
import { selectActiveServer } from '#app/store/servers.js'
import { showToast } from '#app/store/toast.js'
import { Banner } from './banner.jsx'

const CLOCK_INTERVAL_MS = 30_000

export function OfflineBanner () {
  const dispatch = useDispatch()
  const lastOkAt = useSelector((state) => selectActiveServer(state)?.lastOkAt)
  const now = useNow(CLOCK_INTERVAL_MS)

  const retry = useAsyncAction(() =>
    dispatch(callActiveServer((client) => client.pingServer()))
      .catch((error) => dispatch(showToast(error.message)))
  )

  return (
    <Banner
      icon='cloud-off-outline'
      title='Showing saved data'
      message={lastOkAt ? `Updated ${formatAge(lastOkAt, now)}` : 'The server does not answer'}
      actionLabel='Retry'
      loading={retry.isPending}
      onAction={() => retry.run()}
    />
  )
}
