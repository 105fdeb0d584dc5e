import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { paths } from '#app/navigation/paths.js'
import { ActiveNowPanel } from './active-now-panel.jsx'

export function NoRecordings ({ refreshControl }) {
  const navigate = useNavigate()

  return (
    <>
      <ActiveNowPanel />
      <EmptyState
        icon='filmstrip-box-multiple'
        title='No recordings yet'
        message='Pick a program in the guide and it will show up here once it has aired.'
        refreshControl={refreshControl}
      >
        <Button variant='primary' label='Open guide' onPress={() => navigate(paths.guide)} />
      </EmptyState>
    </>
  )
}
