/**
 * Creates a record of tuner usage over time. An interval is `{ channelId, startMs, stopMs }`, with
 * an exclusive `stopMs`. Reservations on one channel share a tuner.
 * @param {number} tunerCount
 */
export function createTunerTimeline (tunerCount) {
  // Consecutive periods that cover all time. Usage is constant within each.
  const periods = [{ startMs: -Infinity, stopMs: Infinity, channelIds: [], programIds: [] }]

  // Binary search for the period that contains `timeMs`.
  function findPeriodIndex (timeMs) {
    let lowIndex = 0
    let highIndex = periods.length - 1
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2)
      if (periods[middleIndex].stopMs <= timeMs) lowIndex = middleIndex + 1
      else highIndex = middleIndex
    }
    return lowIndex
  }

  function listOverlappingPeriods ({ startMs, stopMs }) {
    if (startMs >= stopMs) return []
    const firstIndex = findPeriodIndex(startMs)
    let lastIndex = firstIndex
    while (periods[lastIndex].stopMs < stopMs) lastIndex++
    return periods.slice(firstIndex, lastIndex + 1)
  }

  function splitPeriod (timeMs) {
    const index = findPeriodIndex(timeMs)
    const { startMs, stopMs, channelIds, programIds } = periods[index]
    if (startMs === timeMs) return
    periods[index].stopMs = timeMs
    periods.splice(index + 1, 0, { startMs: timeMs, stopMs, channelIds, programIds })
  }

  function addReservation ({ programId, channelId, startMs, stopMs }) {
    if (startMs >= stopMs) return
    splitPeriod(startMs)
    splitPeriod(stopMs)
    for (const period of listOverlappingPeriods({ startMs, stopMs })) {
      period.programIds = [...period.programIds, programId]
      if (!period.channelIds.includes(channelId)) {
        period.channelIds = [...period.channelIds, channelId]
      }
    }
  }

  /** Returns the periods that overlap `interval` and in which other channels hold every tuner. */
  function findBusyPeriods (interval) {
    return listOverlappingPeriods(interval).filter(({ channelIds }) =>
      channelIds.length >= tunerCount && !channelIds.includes(interval.channelId)
    )
  }

  return { addReservation, findBusyPeriods }
}
