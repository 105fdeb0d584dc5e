import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addMinutes, max } from 'date-fns'
import fc from 'fast-check'

import { willRecord } from '#server/schedules/planner/plan-recordings.js'
import {
  buildActiveRecording, buildProgram, createDate, createPlan
} from '#test/helpers/planner.js'
import { buildSchedule } from '#test/helpers/schedule-factories.js'

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 }
const TITLES = ['A', 'B', 'C', 'D']

const timeArbitrary = fc.nat(48).map((step) => addMinutes(createDate('18:00'), step * 5))

const programArbitrary = fc.record({
  title: fc.constantFrom(...TITLES),
  channelId: fc.constantFrom('one', 'two', 'three', 'four', 'five'),
  episodeKey: fc.constantFrom(null, null, 'e1', 'e2'),
  start: timeArbitrary,
  durationMin: fc.constantFrom(5, 29, 30, 60, 150)
}).map(({ durationMin, ...program }) =>
  buildProgram({ ...program, stop: addMinutes(program.start, durationMin) })
)

const scheduleArbitrary = fc.record({
  titleRule: fc.constantFrom(...TITLES),
  priority: fc.constantFrom('low', 'normal', 'high'),
  preMin: fc.nat(60),
  postMin: fc.nat(60)
}).map((overrides) => buildSchedule(overrides))

const inputsArbitrary = fc.record({
  programs: fc.uniqueArray(programArbitrary, { selector: ({ id }) => id, size: 'medium' }),
  schedules: fc.array(scheduleArbitrary, { minLength: 1, maxLength: 6 }),
  tunerCount: fc.integer({ min: 1, max: 3 }),
  now: timeArbitrary
})

function assertWithinTunerCount (plan, { tunerCount, now }) {
  const entries = plan.filter(willRecord)
  for (const time of entries.map(({ recordStart }) => max([recordStart, now]))) {
    const channelIds = entries
      .filter(({ recordStart, recordStop }) => recordStart <= time && time < recordStop)
      .map(({ channelId }) => channelId)
    assert.ok(new Set(channelIds).size <= tunerCount, `${channelIds} at ${time.toISOString()}`)
  }
}

test('no plan needs more tuners than there are', () => {
  fc.assert(fc.property(inputsArbitrary, (inputs) => {
    assertWithinTunerCount(createPlan(inputs), inputs)
  }), PROPERTY_OPTIONS)
})

test('no plan needs more tuners than there are after schedules change during recordings', () => {
  fc.assert(fc.property(inputsArbitrary, scheduleArbitrary, (inputs, newSchedule) => {
    const { programs, schedules, now } = inputs
    const activeRecordings = createPlan({ ...inputs, now: createDate('12:00') })
      .filter((entry) => willRecord(entry) && entry.recordStart <= now && now < entry.recordStop)
      .map((entry) => buildActiveRecording({
        program: programs.find(({ id }) => id === entry.programId),
        scheduleId: entry.scheduleId,
        start: entry.recordStart
      }))

    const plan = createPlan({ ...inputs, schedules: [newSchedule, ...schedules], activeRecordings })

    assertWithinTunerCount(plan, inputs)
  }), PROPERTY_OPTIONS)
})

test('padding is cut, but never the program itself', () => {
  fc.assert(fc.property(inputsArbitrary, (inputs) =>
    createPlan(inputs)
      .filter(willRecord)
      .every((entry) => entry.recordStart <= entry.start && entry.stop <= entry.recordStop)
  ), PROPERTY_OPTIONS)
})

test('a conflict names recording programs on at least as many channels as there are tuners', () => {
  fc.assert(fc.property(inputsArbitrary, (inputs) => {
    const plan = createPlan(inputs)
    for (const conflict of plan.filter(({ status }) => status === 'conflict')) {
      const channelIds = plan
        .filter(willRecord)
        .filter(({ programId }) => conflict.conflictingProgramIds.includes(programId))
        .map(({ channelId }) => channelId)
      assert.ok(new Set(channelIds).size >= inputs.tunerCount)
    }
  }), PROPERTY_OPTIONS)
})
