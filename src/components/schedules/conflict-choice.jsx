import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatInlineDay } from '#app/formatting/days.js'
import { formatCount } from '#app/formatting/numbers.js'
import { useAsyncAction } from '#app/hooks/use-async-action.js'
import { filterConflictIds, listCompetingAirings } from '#app/schedules/conflicts.js'
import { fetchAiringsById } from '#app/store/schedule-checks.js'
import { useCancelProgramMutation } from '#app/store/schedules.js'
import { spacing } from '#app/styles/metrics.js'
import { ConflictOption } from './conflict-option.jsx'

/** Shows the conflicts one at a time, until none is left or the user postpones the rest. */
export function ConflictChoice ({ conflictIds, initialAiringsById, onClose }) {
  const dispatch = useDispatch()
  const [cancelProgram] = useCancelProgramMutation()
  const [airingsById, setAiringsById] = useState(initialAiringsById)
  const [chosenProgramId, setChosenProgramId] = useState(null)

  const [conflictId, ...laterConflictIds] = filterConflictIds(conflictIds, airingsById)
  const airings = listCompetingAirings(conflictId, airingsById)
  const selectedProgramId = chosenProgramId ?? conflictId

  const cancellation = useAsyncAction(async () => {
    await cancelProgram({ programId: selectedProgramId }).unwrap()
    const nextAiringsById = await dispatch(fetchAiringsById())
    if (filterConflictIds(conflictIds, nextAiringsById).length === 0) return onClose()
    setAiringsById(nextAiringsById)
    setChosenProgramId(null)
  })

  const subject = `${airings[0].title} (${formatInlineDay(airings[0].start)})`
  return (
    <ConfirmDialog
      visible
      title='No tuner free'
      message={`${subject} cannot be recorded as planned. Choose one program not to record.`}
      cancelLabel='Later'
      confirmLabel='Do not record'
      loading={cancellation.isPending}
      errorMessage={cancellation.error?.message}
      onConfirm={() => cancellation.run()}
      onDismiss={onClose}
    >
      <View role='radiogroup' aria-label='Program not to record' style={styles.options}>
        {airings.map((airing) => (
          <ConflictOption
            key={airing.programId}
            airing={airing}
            airingsById={airingsById}
            isSelected={airing.programId === selectedProgramId}
            onSelect={() => setChosenProgramId(airing.programId)}
          />
        ))}
      </View>
      {laterConflictIds.length > 0 && (
        <Text variant='metadata'>
          {formatCount(laterConflictIds.length, 'more conflict')} after this one
        </Text>
      )}
    </ConfirmDialog>
  )
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, paddingTop: spacing.xs }
})
