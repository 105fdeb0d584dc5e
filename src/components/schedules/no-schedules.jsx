import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { paths } from '#app/navigation/paths.js'

export function NoSchedules ({ refreshControl }) {
  const navigate = useNavigate()

  return (
    <EmptyState
      icon='calendar-clock'
      title='No schedules yet'
      message='Pick a program in the guide, or tap + to record by title.'
      refreshControl={refreshControl}
    >
      <Button variant='primary' label='Open guide' onPress={() => navigate(paths.guide)} />
    </EmptyState>
  )
}
