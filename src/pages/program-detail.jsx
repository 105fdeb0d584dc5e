import { useParams } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { DetailSkeleton } from '#app/components/common/detail-skeleton.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { QueryResult } from '#app/components/common/query-result.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { OtherAiringsSection } from '#app/components/programs/other-airings-section.jsx'
import { ProgramOverview } from '#app/components/programs/program-overview.jsx'
import { RecordButtons } from '#app/components/programs/record-buttons.jsx'
import { ScheduleSection } from '#app/components/programs/schedule-section.jsx'
import { ConflictDialog } from '#app/components/schedules/conflict-dialog.jsx'
import { getRecordOptions } from '#app/guide/record-options.js'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { useNow } from '#app/hooks/use-now.js'
import { usePlanChanges } from '#app/hooks/use-plan-changes.js'
import { useProgram } from '#app/hooks/use-program.js'
import { useServerQuery } from '#app/hooks/use-server-query.js'
import { listSchedules } from '#app/store/schedules.js'

const CLOCK_INTERVAL_MS = 10_000

export function ProgramDetailPage () {
  const { programId } = useParams()
  const { query, airing } = useProgram(programId)
  const { data: schedules = [] } = useServerQuery(listSchedules)
  const planChanges = usePlanChanges()
  const now = useNow(CLOCK_INTERVAL_MS)
  const goBack = useGoBack()

  const program = query.data
  const options = program && getRecordOptions(program, { airing, schedules, now })

  const notFound = (
    <EmptyState
      icon='calendar-remove-outline'
      title='No longer listed'
      message='This program was moved or taken out of the guide.'
    >
      <Button variant='primary' label='Close' onPress={goBack} />
    </EmptyState>
  )
  const footer = program && (
    <RecordButtons program={program} options={options} planChanges={planChanges} />
  )

  return (
    <Page title='Program' footer={footer}>
      <QueryResult query={query} skeleton={<DetailSkeleton />} notFound={notFound}>
        {() => (
          <ProgramOverview program={program} isLoading={query.isLoading} now={now}>
            <ScheduleSection airing={airing} options={options} planChanges={planChanges} />
            <OtherAiringsSection programId={programId} now={now} />
          </ProgramOverview>
        )}
      </QueryResult>
      <ConflictDialog prompt={planChanges.conflictPrompt} />
    </Page>
  )
}
