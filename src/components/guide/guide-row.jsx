import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { shallowEqual } from 'react-redux'

import { getOffset, getWidth } from '#app/guide/timeline.js'
import { FillerCell } from './filler-cell.jsx'
import { ProgramCell } from './program-cell.jsx'

export const GuideRow = memo(function GuideRow ({
  cells, top, height, channelName, timeline, timeFormat, scrollX, onOpen
}) {
  const { colors } = useTheme()

  function renderCell (cell) {
    const left = getOffset(timeline, cell.startMs)
    const cellProps = { left, width: getWidth(cell), channelName, scrollX }
    if (cell.type !== 'program') return <FillerCell key={cell.id} type={cell.type} {...cellProps} />

    return (
      <ProgramCell
        key={cell.id}
        program={cell.program}
        phase={cell.phase}
        mark={cell.mark}
        labelWidth={cell.labelWidth}
        timeFormat={timeFormat}
        onOpen={onOpen}
        {...cellProps}
      />
    )
  }

  return (
    <View testID='guide-row' style={[styles.row, { top, height, borderColor: colors.border }]}>
      {cells.map(renderCell)}
    </View>
  )
}, arePropsEqual)

// Each scroll step, clock tick and response creates new `cells`, so they are compared by value.
function arePropsEqual ({ cells: previousCells, ...previousProps }, { cells, ...props }) {
  return shallowEqual(previousProps, props) &&
    previousCells.length === cells.length &&
    cells.every((cell, index) => areCellsEqual(previousCells[index], cell))
}

function areCellsEqual ({ program: previousProgram, ...previousFields }, { program, ...fields }) {
  return shallowEqual(previousFields, fields) && shallowEqual(previousProgram, program)
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1 }
})
