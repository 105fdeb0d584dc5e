import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { paths } from '#app/navigation/paths.js'
import { createTitleSearchDraft } from '#app/schedules/drafts.js'
import { spacing } from '#app/styles/metrics.js'

export function RecordTitlesButton ({ searchText }) {
  const navigate = useNavigate()
  const isOffline = useIsOffline()

  function openEditor () {
    navigate(paths.newSchedule, { state: { draft: createTitleSearchDraft(searchText) } })
  }

  return (
    <Button
      icon='plus'
      label={`Record titles with “${searchText}”`}
      disabled={isOffline}
      onPress={openEditor}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm }
})
