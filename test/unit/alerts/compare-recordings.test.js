import { buildActiveRecording, buildRecording } from '#test/helpers/api-factories.js'
import { createPollerWithBaseline } from './poller.js'

const activeRecordings = [buildActiveRecording({ recordingId: 'recording-1' })]
const endedRecordings = [buildRecording({ id: 'recording-1' })]

test('reports a new active recording as started', () => {
  const alerts = createPollerWithBaseline().poll({ activeRecordings })

  expect(alerts).toMatchObject([{
    preference: 'alertStart',
    title: 'Recording started',
    body: 'Harbour Street on North One',
    path: '/recordings/recording-1'
  }])
})

test('does not report a recording that is still active', () => {
  expect(createPollerWithBaseline({ activeRecordings }).poll({ activeRecordings })).toEqual([])
})

test.each([
  ['complete', null, 'Recording finished', 'Harbour Street on North One'],
  ['partial', 'Signal lost', 'Recording finished', 'Harbour Street on North One. Signal lost'],
  ['failed', 'Disk full', 'Recording failed', 'Harbour Street on North One. Disk full']
])('reports the end of a %s recording', (status, failureReason, title, body) => {
  const poller = createPollerWithBaseline({ activeRecordings })

  const alerts = poller.poll({ endedRecordings: [buildRecording({ status, failureReason })] })

  expect(alerts).toMatchObject([{ preference: 'alertEnd', title, body }])
})

test('reports a partial recording that a fault truncated as failed', () => {
  const poller = createPollerWithBaseline({ activeRecordings })
  const recording = buildRecording({ status: 'partial', isTruncated: true })

  const alerts = poller.poll({ endedRecordings: [recording] })

  expect(alerts).toMatchObject([{ title: 'Recording failed' }])
})

test('reports a recording that starts and fails between two polls as one failure', () => {
  const poller = createPollerWithBaseline()
  const snapshot = { endedRecordings: [buildRecording({ status: 'failed' })] }

  const alerts = [...poller.poll(snapshot), ...poller.poll(snapshot)]

  expect(alerts).toMatchObject([{ title: 'Recording failed' }])
})

test('reports the final status of a recording that recovered from the failed state', () => {
  const poller = createPollerWithBaseline({
    activeRecordings: [buildActiveRecording({ state: 'failed' })]
  })

  const alerts = poller.poll({ endedRecordings: [buildRecording({ status: 'partial' })] })

  expect(alerts).toMatchObject([{ title: 'Recording finished' }])
})

test.each([
  ['recording', 'Recording finished'],
  ['failed', 'Recording failed']
])('reports a deleted recording by its last state, %s', (state, title) => {
  const poller = createPollerWithBaseline({ activeRecordings: [buildActiveRecording({ state })] })

  expect(poller.poll()).toMatchObject([{ title, path: '/recordings' }])
})

test('does not report the end again when the server lists the recording late', () => {
  const poller = createPollerWithBaseline({ activeRecordings })
  poller.poll()

  expect(poller.poll({ endedRecordings })).toEqual([])
})

test('reports only the end of a recording that is in both lists', () => {
  const alerts = createPollerWithBaseline().poll({ activeRecordings, endedRecordings })

  expect(alerts).toMatchObject([{ title: 'Recording finished' }])
})

test('gives the end alert the id of the start alert, which it replaces', () => {
  const poller = createPollerWithBaseline()

  const [startAlert] = poller.poll({ activeRecordings })
  const [endAlert] = poller.poll({ endedRecordings })

  expect(endAlert.id).toBe(startAlert.id)
})

test('reports a recording that is listed after one with a later stop', () => {
  const newerRecording = buildRecording({ id: 'newer', stop: '2027-01-08T21:00:00.000Z' })
  const olderRecording = buildRecording({ id: 'older', stop: '2027-01-08T15:00:00.000Z' })
  const poller = createPollerWithBaseline({ endedRecordings: [newerRecording] })

  const alerts = poller.poll({ endedRecordings: [newerRecording, olderRecording] })

  expect(alerts).toMatchObject([{ path: '/recordings/older' }])
})

test('stores only the ended recordings of the last day', () => {
  const { state } = createPollerWithBaseline({
    endedRecordings: [
      buildRecording({ id: 'newer', stop: '2027-01-08T21:00:00.000Z' }),
      buildRecording({ id: 'older', stop: '2027-01-06T21:00:00.000Z' })
    ]
  })

  expect(Object.keys(state.knownEndedStops)).toEqual(['newer'])
})
