import { EmptyState } from '#app/components/common/empty-state.jsx'
import { QueryResult } from '#app/components/common/query-result.jsx'
import { SkeletonRows } from '#app/components/common/skeleton-rows.jsx'
import { useProgramSearch } from '#app/hooks/use-program-search.js'
import { RecordTitlesButton } from './record-titles-button.jsx'
import { ResultList } from './result-list.jsx'

export function SearchResults ({ searchText }) {
  const query = useProgramSearch(searchText)

  function renderPrograms (programs) {
    if (programs.length > 0) return <ResultList programs={programs} searchText={searchText} />
    return (
      <EmptyState
        icon='magnify-close'
        title='No matching programs'
        message='Try another word, or have it recorded when it appears in the guide.'
      >
        <RecordTitlesButton searchText={searchText} />
      </EmptyState>
    )
  }

  return (
    <QueryResult query={query} skeleton={<SkeletonRows picture='logo' />}>
      {renderPrograms}
    </QueryResult>
  )
}
