import { StyleSheet, View } from 'react-native'

import { ChannelLogo } from '#app/components/common/channel-logo.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { ProgramMark } from '#app/components/programs/program-mark.jsx'
import { formatLength } from '#app/formatting/durations.js'
import { foldText } from '#app/formatting/fold-text.js'
import { formatEpisodeNumber, joinLabels } from '#app/formatting/labels.js'
import { useHasLargeFont } from '#app/hooks/use-has-large-font.js'
import { useOpenProgram } from '#app/hooks/use-open-program.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { COMPACT_MAX_FONT_SCALE, spacing } from '#app/styles/metrics.js'
import { EmphasizedMatch } from './emphasized-match.jsx'

export function ResultRow ({ program, channel, mark, isOnNow, searchText }) {
  const { formatTime } = useTimeFormat()
  const openProgram = useOpenProgram()
  const extraLineCount = useHasLargeFont() ? 2 : 0
  const { title, episodeTitle } = program

  const isTitleMatch = foldText(title).includes(foldText(searchText))
  const episodeNumber = formatEpisodeNumber(program)
  const isEpisode = Boolean(episodeNumber || episodeTitle)
  const details = joinLabels(
    channel?.displayName,
    isOnNow && 'On now',
    isEpisode ? episodeNumber : formatLength(program)
  )

  return (
    <ListRow
      leading={<ChannelLogo channel={channel} />}
      trailing={
        <View style={styles.trailing}>
          <ProgramMark mark={mark} />
          <Text variant='secondary' maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatTime(program.start)}
          </Text>
        </View>
      }
      onPress={() => openProgram(program)}
    >
      <Text numberOfLines={2 + extraLineCount}>
        <EmphasizedMatch text={title} searchText={searchText} />
      </Text>
      <Text variant='metadata' numberOfLines={(isTitleMatch ? 1 : 2) + extraLineCount}>
        {details}
        {Boolean(details && episodeTitle) && ' · '}
        {Boolean(episodeTitle) && <EmphasizedMatch text={episodeTitle} searchText={searchText} />}
      </Text>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm }
})
