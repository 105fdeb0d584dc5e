import { useMemo } from 'react'
import { useController } from 'react-hook-form'

import { ChannelLogo } from '#app/components/common/channel-logo.jsx'
import { PickerField } from '#app/components/common/picker-field.jsx'
import { useChannelsById } from '#app/hooks/use-channels-by-id.js'
import { formatScheduleChannel } from '#app/schedules/schedule-labels.js'

export function ChannelField ({ schedule, control }) {
  const { field, fieldState } = useController({ control, name: 'channelId' })
  const channelsById = useChannelsById()
  const options = useMemo(() => [
    { value: null, label: 'Any channel' },
    ...Array.from(channelsById.values(), (channel) => ({
      value: channel.id,
      label: channel.displayName,
      leading: <ChannelLogo channel={channel} size={32} />
    }))
  ], [channelsById])

  return (
    <PickerField
      label='Channel'
      options={options}
      value={field.value}
      placeholder={formatScheduleChannel(schedule, channelsById)}
      errorMessage={fieldState.error?.message}
      onChange={(channelId) => field.onChange(channelId)}
    />
  )
}
