import { getRecordOptions } from '#app/guide/record-options.js'
import {
  buildProgram, buildSchedule, buildUpcomingRecording
} from '#test/helpers/api-factories.js'

const program = buildProgram({
  title: 'Harbour Street',
  start: '2027-01-08T20:00:00Z',
  stop: '2027-01-08T21:00:00Z'
})

function getOptions ({ airing, schedules = [], time = '12:00' }) {
  return getRecordOptions(program, { airing, schedules, now: new Date(`2027-01-08T${time}Z`) })
}

test('offers once and series for a program without a schedule', () => {
  expect(getOptions({})).toMatchObject({ canRecordOnce: true, canRecordSeries: true })
})

test('offers only the series for a program that has ended', () => {
  expect(getOptions({ time: '21:00' }))
    .toMatchObject({ canRecordOnce: false, canRecordSeries: true })
})

test.each([
  ['scheduled', false],
  ['conflict', false],
  ['cancelled', false],
  ['duplicate', true]
])('with status %s, canRecordOnce is %s', (status, expected) => {
  expect(getOptions({ airing: buildUpcomingRecording({ status }) }).canRecordOnce).toBe(expected)
})

test('returns a paused series instead of offering a second one', () => {
  const schedule = buildSchedule({ titleRule: 'harbour street', isActive: false })

  expect(getOptions({ schedules: [schedule] })).toMatchObject({ schedule, canRecordSeries: false })
})

test('ignores a series of the same title on another channel', () => {
  const schedules = [buildSchedule({ titleRule: 'Harbour Street', channelId: 'channel-2' })]

  expect(getOptions({ schedules }).canRecordSeries).toBe(true)
})

test('treats a scheduled program that is on air as recording', () => {
  const airing = buildUpcomingRecording({ status: 'scheduled' })

  expect(getOptions({ airing, time: '20:10' }).isRecording).toBe(true)
})
