import assert from 'node:assert/strict'
import { test } from 'node:test'

import { determineOutcome } from '#server/recorder/outcome.js'
import { SERVER_FAILURES, USER_REASONS } from '#server/recordings/gap-reasons.js'
import { SOURCE_FAILURES } from '#server/tuners/source-failures.js'
import { buildRecording } from '#test/helpers/recording-factories.js'

const MINUTE_MS = 60_000
const { closed, silent } = SOURCE_FAILURES
const { cancelled, startedLate, stopped } = USER_REASONS
const { notRunning } = SERVER_FAILURES

// The program runs from minute 0 to minute 30. A gap is [start minute, stop minute, reason].
const CASES = {
  'the seconds of tuning leave a recording complete': {
    gaps: [[0, 0.1, null]],
    expected: ['complete', null]
  },
  'gaps in the padding leave a recording complete': {
    gaps: [[-2, 0, closed], [30, 35, stopped]],
    expected: ['complete', null]
  },
  'short interruptions add up': {
    gaps: [[5, 5.125, closed], [10, 10.125, closed]],
    expected: ['partial', `${closed} (15 s missing).`]
  },
  'several reasons are listed, the largest loss first': {
    gaps: [[0, 2, startedLate], [2, 2.05, null], [10, 15, closed]],
    expected: ['partial', `${closed} (5 min missing). ${startedLate} (2 min missing).`]
  },
  'a fault that leaves only padding fails': {
    gaps: [[-1, 35, closed]],
    expected: ['failed', `${closed}.`]
  },
  'cancelling during the padding does not fail': {
    gaps: [[-1, 35, cancelled]],
    expected: ['partial', `${cancelled}.`]
  },
  'cancelling after a source has recovered during the padding does not fail': {
    gaps: [[-2, -1.5, closed], [-1, 35, cancelled]],
    expected: ['partial', `${cancelled}.`]
  },
  'stopping while tuning does not fail': {
    gaps: [[0, 0.01, null], [0.01, 30, stopped]],
    fileSizeBytes: 0,
    expected: ['partial', `${stopped}.`]
  },
  'stopping a recording whose source never worked fails': {
    gaps: [[0, 10, closed], [10, 30, stopped]],
    fileSizeBytes: 0,
    expected: ['failed', `${closed}.`]
  },
  'an empty file without a known cause fails': {
    gaps: [[0, 29.9, startedLate], [29.9, 30, null]],
    fileSizeBytes: 0,
    expected: ['failed', `${silent}.`]
  },
  'a server that was down for the whole program fails': {
    gaps: [[-1, 90, notRunning], [90, 90, null]],
    expected: ['failed', `${notRunning}.`]
  },
  'a fault during an extension counts': {
    gaps: [[40, 45, closed]],
    extendedStop: new Date(45 * MINUTE_MS),
    expected: ['partial', `${closed} (5 min missing).`]
  },
  'stopping during an extension leaves a recording complete': {
    gaps: [[40, 45, stopped]],
    extendedStop: new Date(45 * MINUTE_MS),
    expected: ['complete', null]
  }
}

for (const [name, { gaps, expected, ...overrides }] of Object.entries(CASES)) {
  test(name, () => {
    const recording = buildRecording({ start: new Date(0), ...overrides })
    recording.gaps = gaps.map(([startMinute, stopMinute, reason]) => (
      { startMs: startMinute * MINUTE_MS, stopMs: stopMinute * MINUTE_MS, reason }
    ))

    const { status, failureReason } = determineOutcome(recording)

    assert.deepEqual([status, failureReason], expected)
  })
}
