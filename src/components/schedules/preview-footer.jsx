import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { FooterBar } from '#app/components/layout/footer-bar.jsx'
import { useSchedulePreview } from '#app/hooks/use-schedule-preview.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { summarizePreview } from '#app/schedules/preview-summary.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { PreviewSheet } from './preview-sheet.jsx'

/** Summarizes what the editor's values would record, and opens the list of matches. */
export function PreviewFooter ({ schedule, control }) {
  const previewState = useSchedulePreview({ schedule, control })
  const { title, detail } = summarizePreview(previewState, useTimeFormat())
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { preview } = previewState

  const summary = (
    <View aria-live='polite' style={styles.lines}>
      <Text variant='strong'>{title}</Text>
      <Text variant='metadata' color='secondaryText' numberOfLines={3}>{detail}</Text>
    </View>
  )

  if (!preview?.matchCount) return <FooterBar tinted style={styles.row}>{summary}</FooterBar>

  return (
    <FooterBar tinted style={styles.pressableBar}>
      <Touchable onPress={() => setIsSheetOpen(true)} style={[styles.row, styles.lines]}>
        {summary}
        <Icon name='chevron-up' color='text' />
      </Touchable>
      {isSheetOpen && <PreviewSheet preview={preview} onDismiss={() => setIsSheetOpen(false)} />}
    </FooterBar>
  )
}

const styles = StyleSheet.create({
  pressableBar: { paddingHorizontal: 0, paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.md
  },
  lines: { flex: 1 }
})
