import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { paths } from '#app/navigation/paths.js'
import { connectMediaCenter } from '#app/store/kodi.js'
import { spacing } from '#app/styles/metrics.js'

/** The ways to continue after a refusal, which the app does not retry on its own. */
export function RefusalActions ({ mediaCenterId }) {
  const dispatch = useDispatch()
  const navigate = useNavigate()

  return (
    <View style={styles.actions}>
      <Button
        compact
        variant='primary'
        label='Edit connection'
        onPress={() => navigate(paths.mediaCenter(mediaCenterId))}
      />
      <Button
        compact
        label='Try again'
        onPress={() => dispatch(connectMediaCenter(mediaCenterId))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm }
})
