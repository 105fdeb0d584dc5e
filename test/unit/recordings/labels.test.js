import { formatGroupSummary } from '#app/recordings/labels.js'
import { buildRecording } from '#test/helpers/api-factories.js'

test.each([
  ['North One · 1 unwatched', [{ isWatched: true }, { isWatched: false }]],
  ['North One · all watched', [{ isWatched: true }, { status: 'failed' }]],
  ['North One · all failed', [{ status: 'failed' }, { status: 'failed' }]],
  ['2 channels · 2 unwatched', [{ channelName: 'Terra' }, { channelName: 'Arena' }]]
])('summarizes a group as "%s"', (expected, recordingFields) => {
  expect(formatGroupSummary(recordingFields.map(buildRecording))).toBe(expected)
})
