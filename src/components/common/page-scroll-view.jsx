import { ScrollView } from 'react-native'

import { pageContentStyle } from '#app/styles/metrics.js'

/** Scrolls the content of a page, with the page margin and a gap between the children. */
export function PageScrollView ({ contentContainerStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[pageContentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  )
}
