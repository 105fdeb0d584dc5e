import { EmptyState } from '#app/components/common/empty-state.jsx'
import { OpenGuideButton } from '#app/components/guide/open-guide-button.jsx'

export function NoSchedules ({ refreshControl }) {
  return (
    <EmptyState
      icon='calendar-clock'
      title='No schedules yet'
      message='Pick a program in the guide, or tap + to record by title.'
      refreshControl={refreshControl}
    >
      <OpenGuideButton />
    </EmptyState>
  )
}
