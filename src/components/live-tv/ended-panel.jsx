import { useEffect, useEffectEvent } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useDispatch } from 'react-redux'

import { Button } from '#app/components/common/button.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { useIsPageVisible } from '#app/hooks/use-is-page-visible.js'
import { describeSessionEnd } from '#app/live-tv/end-reasons.js'
import { stopLiveSession, tuneChannel } from '#app/store/live-session.js'
import { showToast } from '#app/store/toast.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'

/** Says why `session` ended, also in a toast when that happens behind another page. */
export function EndedPanel ({ session, channelName, style }) {
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const isOffline = useIsOffline()
  const isPageVisible = useIsPageVisible()
  const { title, message } = describeSessionEnd(session)
  const colorStyle = { backgroundColor: colors.warningSurface, borderColor: colors.border }

  const showToastIfHidden = useEffectEvent(() => {
    if (!isPageVisible) dispatch(showToast(`${channelName}: ${message}`))
  })
  useEffect(() => showToastIfHidden(), [])

  return (
    <View style={[styles.panel, colorStyle, style]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View accessible role='alert' aria-live='polite' style={styles.summary}>
          <Text variant='label' color='warning' numberOfLines={1}>{channelName}</Text>
          <Text variant='title'>{title}</Text>
          <Text variant='secondary'>{message}</Text>
        </View>
        <View style={styles.buttons}>
          <Button label='Close' onPress={() => dispatch(stopLiveSession())} style={styles.button} />
          <Button
            variant='primary'
            label='Tune again'
            disabled={isOffline}
            onPress={() => dispatch(tuneChannel(session.channelId))}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.lg, padding: PAGE_MARGIN },
  summary: { gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 }
})
