import { useController } from 'react-hook-form'
import { useSelector } from 'react-redux'

import { Section } from '#app/components/common/section.jsx'
import { SwitchRow } from '#app/components/common/switch-row.jsx'
import { selectMediaCenters } from '#app/store/media-centers.js'

/** Offers to replace the default media center. Renders nothing while no other is the default. */
export function DefaultSection ({ control, mediaCenterId }) {
  const { field } = useController({ control, name: 'isDefault' })
  const mediaCenters = useSelector(selectMediaCenters)
  if (!mediaCenters.some(({ id, isDefault }) => isDefault && id !== mediaCenterId)) return null

  return (
    <Section title='Options'>
      <SwitchRow
        label='Make default'
        description='The remote starts with this one.'
        value={field.value}
        onValueChange={(value) => field.onChange(value)}
      />
    </Section>
  )
}
