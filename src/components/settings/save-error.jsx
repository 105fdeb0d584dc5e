import { InlineMessage } from '#app/components/common/inline-message.jsx'

/** Reports that the phone's storage rejected a write. Renders nothing without `error`. */
export function SaveError ({ error }) {
  return <InlineMessage message={error && `Could not save on this phone: ${error.message}`} />
}
