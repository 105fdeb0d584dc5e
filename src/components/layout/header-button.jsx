import { StyleSheet } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'

/** The primary button at the end of a page header, such as Save. */
export function HeaderButton (buttonProps) {
  return <Button compact variant='primary' style={styles.button} {...buttonProps} />
}

const styles = StyleSheet.create({
  button: { marginRight: PAGE_MARGIN - spacing.xxs }
})
