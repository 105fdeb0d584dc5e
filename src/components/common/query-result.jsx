import { RefreshErrorBanner } from '#app/components/layout/refresh-error-banner.jsx'
import { QueryError } from './query-error.jsx'
import { SkeletonRows } from './skeleton-rows.jsx'

/**
 * Renders the result of `useServerQuery`: `children(data)` when there is data, `skeleton` while
 * loading, otherwise the error. `notFound` replaces the error for an item that no longer exists.
 */
export function QueryResult ({ query, skeleton = <SkeletonRows />, notFound, children }) {
  if (query.data !== undefined) {
    return (
      <>
        <RefreshErrorBanner query={query} />
        {children(query.data)}
      </>
    )
  }
  if (query.isLoading) return skeleton
  if (notFound && query.error.code === 'not_found') return notFound
  return <QueryError query={query} />
}
