import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Button } from '#app/components/common/button.jsx'
import { ChannelLogo } from '#app/components/common/channel-logo.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Spinner } from '#app/components/common/spinner.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatTunerUsage } from '#app/formatting/tuners.js'
import { useChannelsById } from '#app/hooks/use-channels-by-id.js'
import { stopLiveSession, tuneChannel } from '#app/store/live-session.js'
import { getStatus } from '#app/store/status.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'

/** Lists what holds each tuner after `channelId` found none free, and tunes those channels. */
export function NoTunerSheet ({ channelId, channelName }) {
  const dispatch = useDispatch()
  const channelsById = useChannelsById()
  // A cached or saved status would offer channels that are no longer tuned.
  const statusQuery = getStatus.useQuery(undefined, { refetchOnMountOrArgChange: true })
  const tuners = statusQuery.isSuccess && !statusQuery.isFetching ? statusQuery.data.tuners : []

  function renderTuner (tuner) {
    // A tuner can hold a radio or hidden channel, which the app cannot tune.
    const channel = channelsById.get(tuner.channelId)
    return (
      <ListRow
        key={tuner.channelId}
        title={tuner.channelName}
        titleVariant='heading'
        subtitle={formatTunerUsage(tuner)}
        leading={<ChannelLogo channel={channel} />}
        trailing={channel && <Icon name='play' color='text' />}
        onPress={channel && (() => dispatch(tuneChannel(channel.id)))}
      />
    )
  }

  return (
    <Sheet visible title='No tuner available' onDismiss={() => dispatch(stopLiveSession())}>
      <ScrollView>
        <View style={styles.explanation}>
          <Text variant='secondary'>
            {channelName} needs a tuner, and all are in use.
            {tuners.length > 0 && ' You can still watch what they are tuned to:'}
          </Text>
          {statusQuery.isFetching && <Spinner />}
        </View>
        {tuners.map(renderTuner)}
        <Button
          label='Try again'
          onPress={() => dispatch(tuneChannel(channelId))}
          style={styles.button}
        />
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  explanation: { gap: spacing.lg, padding: PAGE_MARGIN, paddingBottom: spacing.sm },
  button: { margin: PAGE_MARGIN }
})
