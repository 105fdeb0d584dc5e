import { Button } from '#app/components/common/button.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { Section } from '#app/components/common/section.jsx'
import { spacing } from '#app/styles/metrics.js'
import { ConnectionFields } from './connection-fields.jsx'

/** The connection fields with a button for `connectionTest`, which comes from `useFormAction`. */
export function ConnectionSection ({ form, connectionTest, successMessage, isPasswordUnreadable }) {
  const { error, isPending, handleSubmit } = connectionTest

  return (
    <Section title='Connection' gap={spacing.md}>
      <ConnectionFields form={form} connectionError={error} onSubmit={handleSubmit} />
      {isPasswordUnreadable && (
        <InlineMessage severity='warning' message='The saved password cannot be read.' />
      )}
      <Button label='Test' loading={isPending} onPress={handleSubmit} />
      <InlineMessage severity='success' message={successMessage} />
    </Section>
  )
}
