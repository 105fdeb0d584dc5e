import { SERVER_KINDS } from '#app/api/recording-client.js'
import { FormSwitchRow } from '#app/components/common/form-switch-row.jsx'
import { Section } from '#app/components/common/section.jsx'

/** `kind` is undefined until a new server has answered a test. */
export function ServerOptionsSection ({ control, kind, isActiveServer }) {
  const canStream = Boolean(SERVER_KINDS[kind]?.capabilities.canStreamOverHttp)
  if (isActiveServer && !canStream) return null

  return (
    <Section title='Options'>
      {!isActiveServer && (
        <FormSwitchRow
          control={control}
          name='isActive'
          label='Make active'
          description='The app shows one server at a time'
        />
      )}
      {canStream && (
        <FormSwitchRow
          control={control}
          name='prefersStreaming'
          label='Stream from the server'
          description='For players that cannot open network shares'
        />
      )}
    </Section>
  )
}
