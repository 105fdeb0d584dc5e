import { searchPrograms } from '#app/store/programs.js'

/**
 * Queries the programs that match `searchText`, with the result shape of `useServerQuery`. Each
 * text has its own cache entry, so a late response cannot replace a newer one. The previous
 * results stay in `data` while the next ones load.
 */
export function useProgramSearch (searchText) {
  const { currentData, data: latestData, error, isFetching, refetch } =
    searchPrograms.useQuery({ query: searchText })

  const keepsPreviousResults = !error && latestData?.length > 0
  const data = keepsPreviousResults ? latestData : currentData
  return { data, error, isLoading: data === undefined && !error, isFetching, refetch }
}
