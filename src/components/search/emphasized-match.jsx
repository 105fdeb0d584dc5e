import { StyleSheet, Text as NativeText } from 'react-native'
import { useTheme } from 'react-native-paper'

import { splitAtMatch } from '#app/guide/search-match.js'
import { fontFamilies } from '#app/styles/typography.js'

/** Goes inside a `Text`, whose size it inherits. */
export function EmphasizedMatch ({ text, searchText }) {
  const { colors } = useTheme()
  const { before, match, after } = splitAtMatch(text, searchText)
  if (match === '') return text

  return (
    <>
      {before}
      <NativeText style={[styles.match, { color: colors.text }]}>{match}</NativeText>
      {after}
    </>
  )
}

const styles = StyleSheet.create({
  match: { fontFamily: fontFamilies.semibold }
})
