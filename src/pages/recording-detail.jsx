import { useParams } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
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

  const recording = query.data
  const Actions = recording?.status === 'recording' ? ActiveRecordingActions : EndedRecordingActions
  const notFound = (
    <EmptyState
      icon='filmstrip-off'
      title='Recording deleted'
      message='This recording is no longer on the server.'
    >
      <Button label='Close' onPress={goBack} />
    </EmptyState>
  )

  return (
    <Page title='Recording' footer={recording && <Actions recording={recording} />}>
      <QueryResult query={query} notFound={notFound}>
        {() => <RecordingOverview recording={recording} />}
      </QueryResult>
    </Page>
  )
}
