import { useController } from 'react-hook-form'

import { SERVER_KINDS } from '#app/api/recording-client.js'
import { Section } from '#app/components/common/section.jsx'
import { SwitchRow } from '#app/components/common/switch-row.jsx'

/** `kind` is undefined until a new server has answered a test. */
export function ServerOptionsSection ({ control, kind, isActiveServer }) {
  const { field: isActive } = useController({ control, name: 'isActive' })
  const { field: prefersStreaming } = useController({ control, name: 'prefersStreaming' })
  const canStream = Boolean(SERVER_KINDS[kind]?.capabilities.canStreamOverHttp)
  if (isActiveServer && !canStream) return null

  return (
    <Section title='Options'>
      {!isActiveServer && (
        <SwitchRow
          label='Make active'
          description='The app shows one server at a time.'
          value={isActive.value}
          onValueChange={(value) => isActive.onChange(value)}
        />
      )}
      {canStream && (
        <SwitchRow
          label='Stream from the server'
          description='For players that cannot open network shares.'
          value={prefersStreaming.value}
          onValueChange={(value) => prefersStreaming.onChange(value)}
        />
      )}
    </Section>
  )
}
