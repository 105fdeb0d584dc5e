import { Picker } from '#app/components/common/picker.jsx'

const ALL_CHANNELS_OPTION = { value: null, label: 'All channels' }

/** The control for `useChannelGroup`. Renders nothing when the server has no `groups`. */
export function ChannelGroupPicker ({ groups, groupId, onChange }) {
  if (groups.length === 0) return null

  const groupOptions = groups.map(({ id, name }) => ({ value: id, label: name }))
  return (
    <Picker
      label='Channel group'
      options={[ALL_CHANNELS_OPTION, ...groupOptions]}
      value={groupId}
      onChange={onChange}
    />
  )
}
