import { getProgressChanges } from '#app/playback/progress.js'
import { buildRecording } from '#test/helpers/api-factories.js'

const WATCHED = { isWatched: true, lastPositionSec: 0 }

// The program ends 3,600 s into a file of 5,400 s.
const recording = buildRecording({
  status: 'complete',
  start: '2027-01-08T20:00:00Z',
  programStop: '2027-01-08T21:00:00Z',
  stop: '2027-01-08T21:30:00Z'
})

test('saves a position in whole seconds', () => {
  expect(getProgressChanges(recording, { positionSec: 1390.7 })).toEqual({ lastPositionSec: 1390 })
})

test.each([0, 0.4, null, undefined])('changes nothing for position %s', (positionSec) => {
  expect(getProgressChanges(recording, { positionSec })).toBeNull()
})

test('marks a recording watched near the end of the program, before the padding', () => {
  expect(getProgressChanges(recording, { positionSec: 3500, durationSec: 5400 })).toEqual(WATCHED)
})

test('marks a recording watched near the end of a file that is shorter than the program', () => {
  expect(getProgressChanges(recording, { positionSec: 990, durationSec: 1000 })).toEqual(WATCHED)
})

test('marks a recording watched when the player reports completion', () => {
  expect(getProgressChanges(recording, { positionSec: null, isCompleted: true })).toEqual(WATCHED)
})

test('saves only the position at the end of a file that is still growing', () => {
  const activeRecording = { ...recording, status: 'recording' }

  const changes = getProgressChanges(activeRecording, { positionSec: 990, durationSec: 1000 })

  expect(changes).toEqual({ lastPositionSec: 990 })
})
