import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { pageContentStyle } from '#app/styles/metrics.js'

// Keeps the error message below the focused field above the keyboard too.
const KEYBOARD_OFFSET = 72

/** A `PageScrollView` that scrolls the focused field above the keyboard. */
export function FormScrollView ({ contentContainerStyle, ...scrollViewProps }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[pageContentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  )
}
