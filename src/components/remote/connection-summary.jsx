import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { LiveHeading } from '#app/components/common/live-heading.jsx'
import { Text } from '#app/components/common/text.jsx'
import {
  selectCurrentMediaCenter, selectIsKodiConnected, selectKodiError, selectKodiRetryAtMs
} from '#app/store/kodi.js'
import { spacing } from '#app/styles/metrics.js'
import { RefusalActions } from './refusal-actions.jsx'
import { RetryCountdown } from './retry-countdown.jsx'

const ERROR_TITLES = { unauthorized: 'Login refused', unsupported_version: 'Kodi is too old' }

/** The content of the status panel while nothing is known to play. */
export function ConnectionSummary () {
  const mediaCenter = useSelector(selectCurrentMediaCenter)
  const isConnected = useSelector(selectIsKodiConnected)
  const error = useSelector(selectKodiError)
  const retryAtMs = useSelector(selectKodiRetryAtMs)
  const { title, message } = describeConnection({ isConnected, error })

  return (
    <>
      <LiveHeading title={mediaCenter.name} hasDot={!isConnected && !error} />
      <View accessible role='status' aria-live='polite' style={styles.summary}>
        <Text variant='title'>{title}</Text>
        <Text variant='secondary'>{message}</Text>
      </View>
      {error && retryAtMs !== null && <RetryCountdown key={retryAtMs} retryAtMs={retryAtMs} />}
      {error && retryAtMs === null && <RefusalActions mediaCenterId={mediaCenter.id} />}
    </>
  )
}

function describeConnection ({ isConnected, error }) {
  if (error) return { title: ERROR_TITLES[error.code] ?? 'Not connected', message: error.message }
  if (!isConnected) return { title: 'Connecting', message: 'Waiting for Kodi to answer' }
  return { title: 'Nothing playing', message: 'Pick a recording or a live channel' }
}

const styles = StyleSheet.create({
  summary: { marginTop: spacing.sm }
})
