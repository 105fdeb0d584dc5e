import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { AddRow } from '#app/components/common/add-row.jsx'
import { SectionRow } from '#app/components/common/section-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { paths } from '#app/navigation/paths.js'
import { selectShareMappings } from '#app/store/share-mappings.js'

export function ShareMappingsSection () {
  const navigate = useNavigate()
  const shareMappings = useSelector(selectShareMappings)

  return (
    <Section title='Share mappings'>
      {shareMappings.map(({ id, uncPrefix, replaceWith }) => (
        <SectionRow
          key={id}
          title={uncPrefix}
          subtitle={replaceWith}
          onPress={() => navigate(paths.shareMapping(id))}
        />
      ))}
      {shareMappings.length === 0 && (
        <SectionRow>
          <Text variant='metadata'>
            Needed only if your players know the share by another name than the server does.
          </Text>
        </SectionRow>
      )}
      <AddRow label='Add mapping' onPress={() => navigate(paths.newShareMapping)} />
    </Section>
  )
}
