import { isConnectionError } from '#app/store/connection.js'
import { Banner } from './banner.jsx'

/** Reports that the server answered `query` with an error, so its data is an earlier response. */
export function RefreshErrorBanner ({ query }) {
  if (!query.error || isConnectionError(query.error)) return null

  return (
    <Banner
      icon='alert-outline'
      title='Could not refresh'
      message={query.error.message}
      actionLabel='Retry'
      loading={query.isFetching}
      onAction={() => query.refetch()}
    />
  )
}
