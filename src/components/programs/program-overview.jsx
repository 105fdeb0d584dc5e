import { StyleSheet, View } from 'react-native'

import { Badge } from '#app/components/common/badge.jsx'
import { ChannelLogo } from '#app/components/common/channel-logo.jsx'
import { DetailHeading } from '#app/components/common/detail-heading.jsx'
import { DetailScrollView } from '#app/components/common/detail-scroll-view.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Thumbnail } from '#app/components/common/thumbnail.jsx'
import { formatDay } from '#app/formatting/days.js'
import { joinLabels } from '#app/formatting/labels.js'
import { formatTiming } from '#app/guide/program-labels.js'
import { getProgramPhase } from '#app/guide/program-state.js'
import { useChannelsById } from '#app/hooks/use-channels-by-id.js'
import { useIsLandscape } from '#app/hooks/use-is-landscape.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { spacing } from '#app/styles/metrics.js'
import { DescriptionSkeleton } from './description-skeleton.jsx'
import { OnNowPanel } from './on-now-panel.jsx'

/** `isLoading` is true while `program` is a list entry. `children` are the sections below. */
export function ProgramOverview ({ program, isLoading, now, children }) {
  const { formatTimeRange } = useTimeFormat()
  const isLandscape = useIsLandscape()
  const channel = useChannelsById().get(program.channelId)
  const { title, description, category, imageUrl } = program
  const isOnNow = getProgramPhase(program, now) === 'current'

  const image = Boolean(imageUrl) && <Thumbnail large url={imageUrl} title={title} />
  const onNowPanel = isOnNow && <OnNowPanel program={program} now={now} />
  // In landscape the header does not scroll, and it has room for the image only.
  const header = isLandscape ? image : <>{image}{onNowPanel}</>

  return (
    <DetailScrollView header={header}>
      <DetailHeading item={program} />
      <View style={styles.broadcast}>
        <ChannelLogo channel={channel} />
        <View style={styles.broadcastLines}>
          <Text variant='row'>{formatDay(program.start, now)}, {formatTimeRange(program)}</Text>
          <View style={styles.details}>
            <Text variant='metadata'>
              {joinLabels(channel?.displayName, formatTiming(program, now))}
            </Text>
            {Boolean(category) && <Badge label={category} />}
          </View>
        </View>
      </View>
      {isLandscape && onNowPanel}
      {isLoading && <DescriptionSkeleton />}
      {Boolean(description) && <Text variant='secondary'>{description}</Text>}
      {children}
    </DetailScrollView>
  )
}

const styles = StyleSheet.create({
  broadcast: { flexDirection: 'row', gap: spacing.md },
  broadcastLines: { flex: 1, gap: spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs
  }
})
