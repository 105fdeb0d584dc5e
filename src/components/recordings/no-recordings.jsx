import { EmptyState } from '#app/components/common/empty-state.jsx'
import { OpenGuideButton } from '#app/components/guide/open-guide-button.jsx'
import { ActiveNowPanel } from './active-now-panel.jsx'

export function NoRecordings ({ refreshControl }) {
  return (
    <>
      <ActiveNowPanel />
      <EmptyState
        icon='filmstrip-box-multiple'
        title='No recordings yet'
        message='Pick a program in the guide and it will show up here once it has aired.'
        refreshControl={refreshControl}
      >
        <OpenGuideButton />
      </EmptyState>
    </>
  )
}
