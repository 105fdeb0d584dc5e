/**
 * Sets `recordStart` and `recordStop` on the entries that record. Padding takes only tuner time
 * that no program needs. Programs overrun more often than they start early, so all padding after
 * programs is assigned first.
 */
export function assignPadding (decisions, { timeline, nowMs }) {
  for (const { airing, entry, interval } of decisions) {
    const paddedStopMs = reservePostPadding({ airing, interval, timeline })
    const extendedStopMs = airing.recording?.extendedStop?.getTime() ?? 0
    entry.recordStop = new Date(Math.max(paddedStopMs, extendedStopMs))
  }
  for (const { airing, entry, interval } of decisions) {
    entry.recordStart = airing.recording?.start ??
      new Date(reservePrePadding({ airing, interval, timeline, nowMs }))
  }
}

function reservePostPadding ({ airing, interval, timeline }) {
  const requestedStopMs = airing.stop.getTime() + airing.settings.postMs
  const padding = { ...interval, startMs: interval.stopMs, stopMs: requestedStopMs }
  const busyPeriod = timeline.findBusyPeriods(padding).at(0)
  if (busyPeriod) padding.stopMs = Math.max(busyPeriod.startMs, padding.startMs)
  timeline.addReservation(padding)
  return padding.stopMs
}

function reservePrePadding ({ airing, interval, timeline, nowMs }) {
  const requestedStartMs = airing.startMs - airing.settings.preMs
  const startMs = Math.max(requestedStartMs, nowMs)
  const padding = { ...interval, startMs, stopMs: airing.startMs }
  const busyPeriod = timeline.findBusyPeriods(padding).at(-1)
  if (busyPeriod) padding.startMs = Math.min(busyPeriod.stopMs, padding.stopMs)
  timeline.addReservation(padding)
  return busyPeriod ? padding.startMs : requestedStartMs
}
