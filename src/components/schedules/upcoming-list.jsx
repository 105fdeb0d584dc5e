import { useMemo } from 'react'
import { useNavigate } from 'react-router-native'

import { EmptyState } from '#app/components/common/empty-state.jsx'
import { OpenGuideButton } from '#app/components/guide/open-guide-button.jsx'
import { Banner } from '#app/components/layout/banner.jsx'
import { formatCount } from '#app/formatting/numbers.js'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { usePlanChanges } from '#app/hooks/use-plan-changes.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { paths } from '#app/navigation/paths.js'
import { indexAirings } from '#app/schedules/airings.js'
import { losesEpisode } from '#app/schedules/conflicts.js'
import { AiringList } from './airing-list.jsx'
import { ConflictDialog } from './conflict-dialog.jsx'

export function UpcomingList ({ airings, refreshControl }) {
  const navigate = useNavigate()
  const isOffline = useIsOffline()
  const { formatInlineDayAndTime } = useTimeFormat()
  const { resolveConflicts, conflictPrompt } = usePlanChanges()
  const airingsById = useMemo(() => indexAirings(airings), [airings])
  const conflicts = airings.filter(losesEpisode)

  function openConflicts () {
    resolveConflicts({ conflictIds: conflicts.map(({ programId }) => programId), airingsById })
  }

  if (airings.length === 0) {
    return (
      <EmptyState
        icon='calendar-blank-outline'
        title='Nothing upcoming'
        message='Programs that your schedules match will show up here.'
        refreshControl={refreshControl}
      >
        <OpenGuideButton />
      </EmptyState>
    )
  }

  return (
    <>
      {conflicts.length > 0 && !isOffline && (
        <Banner
          icon='alert-outline'
          title={formatCount(conflicts.length, 'conflict')}
          message={`Next: ${formatInlineDayAndTime(conflicts[0].start)}`}
          actionLabel='Resolve'
          onAction={openConflicts}
        />
      )}
      <AiringList
        airings={airings}
        airingsById={airingsById}
        refreshControl={refreshControl}
        onPressAiring={({ programId }) => navigate(paths.program(programId))}
      />
      <ConflictDialog prompt={conflictPrompt} />
    </>
  )
}
