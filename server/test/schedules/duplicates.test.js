import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  buildActiveRecording, buildHistory, buildProgram, createDate, createPlan, findEntry, listStatuses
} from '#test/helpers/planner.js'
import { buildOnceSchedule, buildSchedule } from '#test/helpers/schedule-factories.js'

const premiere = buildProgram({ episodeKey: 's1e1' })
const repeat = buildProgram({ episodeKey: 's1e1', start: createDate('20:00', 2) })
const programs = [premiere, repeat]

test('five daily airings that identify no episode give five recordings', () => {
  const bulletins = [0, 1, 2, 3, 4].map((day) => buildProgram({ start: createDate('20:00', day) }))
  const history = buildHistory([buildProgram({ start: createDate('20:00', -1) })])

  const plan = createPlan({ schedules: [buildSchedule()], programs: bulletins, history })

  assert.deepEqual(listStatuses(plan, bulletins), Array(5).fill('scheduled'))
})

test('the second airing of an episode is a duplicate of the first', () => {
  const plan = createPlan({ schedules: [buildSchedule()], programs })

  assert.deepEqual(listStatuses(plan, programs), ['scheduled', 'duplicate'])
  assert.equal(findEntry(plan, repeat).replacementProgramId, premiere.id)
})

test('an episode on two channels records once under an any-channel rule', () => {
  const simulcast = buildProgram({ episodeKey: 's1e1', channelId: 'two' })

  const plan = createPlan({ schedules: [buildSchedule()], programs: [premiere, simulcast] })

  assert.deepEqual(plan.map(({ status }) => status).sort(), ['duplicate', 'scheduled'])
})

test('the schedule of a skipped repeat owns the recording if it keeps longer', () => {
  const otherChannelRepeat = buildProgram({ ...repeat, channelId: 'two' })
  const keepsOneDay = buildSchedule({ channelId: 'one', keepPolicy: 'days', keepValue: 1 })
  const keepsAll = buildSchedule({ channelId: 'two' })
  const schedules = [keepsOneDay, keepsAll]

  const plan = createPlan({ schedules, programs: [premiere, otherChannelRepeat] })

  assert.equal(findEntry(plan, otherChannelRepeat).status, 'duplicate')
  assert.equal(findEntry(plan, premiere).scheduleId, keepsAll.id)
})

test('an airing is not skipped for a later one whose schedule keeps shorter', () => {
  const otherChannelRepeat = buildProgram({ ...repeat, channelId: 'two' })
  const keepsOneDay = buildSchedule({ channelId: 'two', keepPolicy: 'days', keepValue: 1 })
  const keepsAll = buildSchedule({ channelId: 'one' })
  const schedules = [keepsOneDay, keepsAll]

  const plan = createPlan({ schedules, programs: [premiere, otherChannelRepeat] })

  assert.equal(findEntry(plan, premiere).status, 'scheduled')
})

test('every airing records when skipDuplicates is off', () => {
  const plan = createPlan({ schedules: [buildSchedule({ skipDuplicates: false })], programs })

  assert.deepEqual(listStatuses(plan, programs), ['scheduled', 'scheduled'])
})

test('a recorded airing leaves the plan, and its repeat is a duplicate', () => {
  const history = buildHistory([premiere])

  const plan = createPlan({ schedules: [buildSchedule()], programs, history })

  assert.deepEqual(listStatuses(plan, programs), [null, 'duplicate'])
})

test('a once schedule records an episode that was recorded before', () => {
  const history = buildHistory([premiere])

  const plan = createPlan({ schedules: [buildOnceSchedule(repeat)], programs, history })

  assert.equal(findEntry(plan, repeat).status, 'scheduled')
})

test('the repeat records when the first airing is cancelled', () => {
  const cancelledProgramIds = new Set([premiere.id])

  const plan = createPlan({ schedules: [buildSchedule()], programs, cancelledProgramIds })

  assert.deepEqual(listStatuses(plan, programs), ['cancelled', 'scheduled'])
})

test('a whole repeat replaces the remainder of an airing whose start was missed', () => {
  const plan = createPlan({ schedules: [buildSchedule()], programs, now: createDate('20:30') })

  assert.deepEqual(listStatuses(plan, programs), ['duplicate', 'scheduled'])
})

test('a series created during an airing records its remainder and the whole repeat', () => {
  const now = createDate('20:30')

  const plan = createPlan({ schedules: [buildSchedule({ lastModified: now })], programs, now })

  assert.deepEqual(listStatuses(plan, programs), ['scheduled', 'scheduled'])
})

test('a series created during a simulcast records only one of the two channels', () => {
  const now = createDate('20:30')
  const simulcast = buildProgram({ episodeKey: 's1e1', channelId: 'two' })
  const schedules = [buildSchedule({ lastModified: now })]

  const plan = createPlan({ schedules, programs: [premiere, simulcast], now })

  assert.deepEqual(plan.map(({ status }) => status).sort(), ['duplicate', 'scheduled'])
})

test('an active recording that missed the start does not make the repeat a duplicate', () => {
  const schedule = buildSchedule()
  const now = createDate('20:30')
  const activeRecordings = [buildActiveRecording({ program: premiere, schedule, start: now })]

  const plan = createPlan({ schedules: [schedule], programs, activeRecordings, now })

  assert.deepEqual(listStatuses(plan, programs), ['recording', 'scheduled'])
})
