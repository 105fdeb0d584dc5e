import { useMemo } from 'react'

import { buildCells } from '#app/guide/cells.js'
import { getProgramMark, getProgramPhase } from '#app/guide/program-state.js'
import { findDay, getWidth, intersectIntervals } from '#app/guide/timeline.js'
import { useGuidePage } from '#app/hooks/use-guide-page.js'
import { useOpenProgram } from '#app/hooks/use-open-program.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { GuideRow } from './guide-row.jsx'

// A long title wraps inside the viewport of a 360-point phone, however wide its cell is.
const MAX_LABEL_WIDTH = 300

/** Loads the programs of one page of channels and renders those near the viewport. */
export function ChannelPageRows ({ channelPage, channelAxis, timeAxis, airingsById, now }) {
  const { mountedRows, rowHeight } = channelAxis
  const { timeline, edgeMs, mountedInterval, scrollX } = timeAxis
  const rows = useRows(channelPage, timeAxis)
  const timeFormat = useTimeFormat()
  const openProgram = useOpenProgram()

  const isRowMounted = ({ index }) =>
    index >= mountedRows.startIndex && index < mountedRows.stopIndex
  const isCellMounted = (cell) => intersectIntervals(cell, mountedInterval) !== null

  function addProgramState (cell) {
    if (cell.type !== 'program') return cell
    return {
      ...cell,
      phase: getProgramPhase(cell.program, now),
      mark: getProgramMark(cell.program, airingsById),
      labelWidth: getLabelWidth(cell, edgeMs)
    }
  }

  return rows.filter(isRowMounted).map(({ index, channel, cells }) => (
    <GuideRow
      key={channel.id}
      cells={cells.filter(isCellMounted).map(addProgramState)}
      top={index * rowHeight}
      height={rowHeight}
      channelName={channel.displayName}
      timeline={timeline}
      timeFormat={timeFormat}
      scrollX={scrollX}
      onOpen={openProgram}
    />
  ))
}

// The label of a cell that crosses the left edge wraps to the part that is still in view.
function getLabelWidth ({ startMs, stopMs }, edgeMs) {
  const crossesEdge = startMs < edgeMs && edgeMs < stopMs
  return Math.min(MAX_LABEL_WIDTH, getWidth({ startMs: crossesEdge ? edgeMs : startMs, stopMs }))
}

// The mounted interval is shorter than a day, so it touches one day or two.
function useRows ({ channels, startIndex }, { timeline, mountedInterval }) {
  const firstDay = findDay(timeline, mountedInterval.startMs)
  const lastDay = findDay(timeline, mountedInterval.stopMs)
  const firstPage = useGuidePage({ channels, day: firstDay }).page
  const lastPage = useGuidePage({ channels, day: lastDay }).page

  return useMemo(() => {
    const pages = firstPage.day === lastPage.day ? [firstPage] : [firstPage, lastPage]
    return channels.map((channel, indexInPage) => ({
      index: startIndex + indexInPage,
      channel,
      cells: buildCells(channel.id, pages)
    }))
  }, [channels, startIndex, firstPage, lastPage])
}
