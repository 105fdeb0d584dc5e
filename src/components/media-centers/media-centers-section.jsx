import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { AddRow } from '#app/components/common/add-row.jsx'
import { Badge } from '#app/components/common/badge.jsx'
import { SectionRow } from '#app/components/common/section-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { formatMediaCenterDetails } from '#app/formatting/media-centers.js'
import { paths } from '#app/navigation/paths.js'
import { selectMediaCenters } from '#app/store/media-centers.js'

export function MediaCentersSection () {
  const navigate = useNavigate()
  const mediaCenters = useSelector(selectMediaCenters)

  return (
    <Section title='Media centers'>
      {mediaCenters.map((mediaCenter) => (
        <SectionRow
          key={mediaCenter.id}
          title={mediaCenter.name}
          subtitle={formatMediaCenterDetails(mediaCenter)}
          trailing={mediaCenter.isDefault && mediaCenters.length > 1 && <Badge label='Default' />}
          onPress={() => navigate(paths.mediaCenter(mediaCenter.id))}
        />
      ))}
      <AddRow label='Add media center' onPress={() => navigate(paths.newMediaCenter)} />
    </Section>
  )
}
