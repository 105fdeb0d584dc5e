import { StyleSheet, View } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { useAsyncAction } from '#app/hooks/use-async-action.js'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { spacing } from '#app/styles/metrics.js'
import { CancelEpisodeButton } from './cancel-episode-button.jsx'

export function AiringActions ({ airing, airingsById, isRecording, planChanges }) {
  const isOffline = useIsOffline()
  const { programId, status } = airing
  const restoration = useAsyncAction(() => planChanges.restoreProgram({ programId }))

  if (status === 'duplicate') return null

  return (
    <View style={styles.actions}>
      {status === 'conflict' && (
        <Button
          variant='primary'
          label='Resolve conflict'
          disabled={isOffline}
          onPress={() => planChanges.resolveConflicts({ conflictIds: [programId], airingsById })}
        />
      )}
      {status !== 'cancelled' && (
        <CancelEpisodeButton programId={programId} isRecording={isRecording} />
      )}
      {status === 'cancelled' && (
        <Button
          icon='undo'
          label='Restore this episode'
          disabled={isOffline}
          loading={restoration.isPending}
          onPress={() => restoration.run()}
        />
      )}
      <InlineMessage message={restoration.error?.message} />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm }
})
