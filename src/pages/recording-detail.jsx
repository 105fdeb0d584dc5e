import { useParams } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { DetailSkeleton } from '#app/components/common/detail-skeleton.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { QueryResult } from '#app/components/common/query-result.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { ActiveRecordingActions } from '#app/components/recordings/active-recording-actions.jsx'
import { EndedRecordingActions } from '#app/components/recordings/ended-recording-actions.jsx'
import { RecordingOverview } from '#app/components/recordings/recording-overview.jsx'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { useRecording } from '#app/hooks/use-recording.js'

export function RecordingDetailPage () {
  const { recordingId } = useParams()
  const query = useRecording(recordingId)
  const goBack = useGoBack()

  function renderActions (recording) {
    if (recording.status === 'recording') return <ActiveRecordingActions recording={recording} />
    return <EndedRecordingActions recording={recording} onDeleted={goBack} />
  }

  const notFound = (
    <EmptyState
      icon='filmstrip-off'
      title='Recording deleted'
      message='This recording is no longer on the server.'
    >
      <Button variant='primary' label='Close' onPress={goBack} />
    </EmptyState>
  )

  return (
    <Page title='Recording' footer={query.data && renderActions(query.data)}>
      <QueryResult query={query} skeleton={<DetailSkeleton />} notFound={notFound}>
        {(recording) => <RecordingOverview recording={recording} />}
      </QueryResult>
    </Page>
  )
}
