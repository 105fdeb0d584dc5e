import { StyleSheet, View } from 'react-native'

import { spacing, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'
import { ArrowKey } from './arrow-key.jsx'
import { CornerKey } from './corner-key.jsx'
import { SelectKey } from './select-key.jsx'

const KEY_GAP = 6

export function DirectionPad () {
  return (
    <View style={styles.pad}>
      <View style={styles.row}>
        <CornerKey keyName='info' label='Info' icon='information-outline' style={styles.key} />
        <ArrowKey keyName='up' label='Up' style={styles.key} />
        <CornerKey keyName='contextMenu' label='Menu' icon='menu' style={styles.key} />
      </View>
      <View style={styles.row}>
        <ArrowKey keyName='left' label='Left' style={styles.key} />
        <SelectKey style={styles.key} />
        <ArrowKey keyName='right' label='Right' style={styles.key} />
      </View>
      <View style={styles.row}>
        <CornerKey keyName='back' label='Back' icon='arrow-u-left-top' style={styles.key} />
        <ArrowKey keyName='down' label='Down' style={styles.key} />
        <CornerKey keyName='home' label='Home' icon='home-outline' style={styles.key} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, maxHeight: 312, gap: KEY_GAP },
  row: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent'
  }
})
