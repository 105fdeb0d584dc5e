import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { FooterBar } from '#app/components/layout/footer-bar.jsx'
import { useAsyncAction } from '#app/hooks/use-async-action.js'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { paths } from '#app/navigation/paths.js'
import { createCustomDraft, createOnceDraft, createSeriesDraft } from '#app/schedules/drafts.js'
import { showToast } from '#app/store/toast.js'
import { spacing } from '#app/styles/metrics.js'

/** `options` is the result of `getRecordOptions`, and `planChanges` that of `usePlanChanges`. */
export function RecordButtons ({ program, options, planChanges }) {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const isOffline = useIsOffline()
  const [pressedType, setPressedType] = useState(null)

  const creation = useAsyncAction(async (schedule) => {
    setPressedType(schedule.type)
    await planChanges.createSchedule({ schedule })
    dispatch(showToast('Schedule added'))
  })

  function openEditor () {
    navigate(paths.newSchedule, { state: { draft: createCustomDraft(program) } })
  }

  return (
    <FooterBar>
      <InlineMessage message={creation.error?.message} style={styles.message} />
      <Button
        variant={options.canRecordOnce ? 'primary' : 'outlined'}
        label='Record once'
        disabled={isOffline || !options.canRecordOnce}
        loading={creation.isPending && pressedType === 'once'}
        onPress={() => creation.run(createOnceDraft(program))}
        style={styles.button}
      />
      <Button
        label='Record series'
        disabled={isOffline || !options.canRecordSeries}
        loading={creation.isPending && pressedType === 'series'}
        onPress={() => creation.run(createSeriesDraft(program))}
        style={styles.button}
      />
      <Button label='Custom…' disabled={isOffline} onPress={openEditor} style={styles.button} />
    </FooterBar>
  )
}

const styles = StyleSheet.create({
  message: { width: '100%' },
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xs }
})
