import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react'

import { useGetSavedResponseQuery } from '#app/store/saved-responses.js'
import { useIsPageVisible } from './use-is-page-visible.js'

/**
 * Subscribes to a query of the active server. Until the server answers, and when it cannot be
 * reached, `data` is the response that the phone saved last.
 *
 * `isLoading` is true while there is neither `data` nor `error`. `error` can accompany `data`.
 * @param {object} endpoint An RTK Query endpoint from `store/`.
 * @param {object} [args]
 * @param {{ skip?: boolean, pollingInterval?: number }} [options] Options of `useQuery`.
 */
export function useServerQuery (endpoint, args, options) {
  const { currentData, error, isFetching, refetch } = endpoint.useQuery(args, options)

  // Hidden pages stay mounted. Subscribing again on return refetches stale data, as a mount does.
  const isPageVisible = useIsPageVisible()
  endpoint.useQuerySubscription(args, { ...options, skip: options?.skip || !isPageVisible })

  const cacheKey = defaultSerializeQueryArgs({ endpointName: endpoint.name, queryArgs: args })
  const savedResponse = useGetSavedResponseQuery(cacheKey, {
    skip: options?.skip || currentData !== undefined,
    refetchOnMountOrArgChange: false
  })

  const isDeleted = error?.code === 'not_found'
  const data = isDeleted ? undefined : currentData ?? savedResponse.currentData ?? undefined
  const isLoading = data === undefined && (!error || savedResponse.isFetching)
  return { data, error: isLoading ? undefined : error, isLoading, isFetching, refetch }
}
