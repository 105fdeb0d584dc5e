import { useSelector } from 'react-redux'

import { FormSwitchRow } from '#app/components/common/form-switch-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { selectMediaCenters } from '#app/store/media-centers.js'

/** Offers to replace the default media center. Renders nothing while no other is the default. */
export function DefaultSection ({ control, mediaCenterId }) {
  const mediaCenters = useSelector(selectMediaCenters)
  if (!mediaCenters.some(({ id, isDefault }) => isDefault && id !== mediaCenterId)) return null

  return (
    <Section title='Options'>
      <FormSwitchRow
        control={control}
        name='isDefault'
        label='Make default'
        description='The remote starts with this one'
      />
    </Section>
  )
}
