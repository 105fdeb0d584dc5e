import { StyleSheet } from 'react-native'

import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { Text } from './text.jsx'

/** The label above a group of list rows. */
export function ListHeading ({ title }) {
  return <Text role='heading' variant='label' style={styles.heading}>{title}</Text>
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.lg, paddingBottom: spacing.xs }
})
