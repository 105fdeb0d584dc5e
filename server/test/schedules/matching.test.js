import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildProgram, createDate, createPlan, listStatuses } from '#test/helpers/planner.js'
import { buildOnceSchedule, buildSchedule } from '#test/helpers/schedule-factories.js'

function listMatches (scheduleOverrides, programOverrides) {
  const programs = programOverrides.map((overrides) => buildProgram(overrides))
  const plan = createPlan({ schedules: [buildSchedule(scheduleOverrides)], programs })
  return listStatuses(plan, programs).map((status) => status !== null)
}

test('an exact rule ignores case and accents, and matches no longer title', () => {
  const matches = listMatches({ titleRule: 'CAFE' }, [{ title: 'Café' }, { title: 'Café Extra' }])

  assert.deepEqual(matches, [true, false])
})

test('a contains rule matches part of a title', () => {
  const matches = listMatches(
    { titleRule: 'news', titleMatch: 'contains' },
    [{ title: 'Late News Hour' }, { title: 'Weather' }]
  )

  assert.deepEqual(matches, [true, false])
})

test('a rule with a channel ignores other channels', () => {
  const matches = listMatches({ channelId: 'one' }, [{ channelId: 'one' }, { channelId: 'two' }])

  assert.deepEqual(matches, [true, false])
})

test('days are those of the schedule\'s time zone', () => {
  const mondayEveningInNewYork = createDate('02:00', 1)
  const sundayEveningInNewYork = createDate('02:00', 7)

  const matches = listMatches(
    { days: [1], timeZone: 'America/New_York' },
    [{ start: mondayEveningInNewYork }, { start: sundayEveningInNewYork }]
  )

  assert.deepEqual(matches, [true, false])
})

test('a window includes its start and excludes its end', () => {
  const matches = listMatches(
    { windowStart: '20:00', windowEnd: '21:00' },
    ['19:59', '20:00', '20:59', '21:00'].map((time) => ({ start: createDate(time) }))
  )

  assert.deepEqual(matches, [false, true, true, false])
})

test('a window matches the same local time on both sides of a DST change', () => {
  const matches = listMatches(
    { windowStart: '20:00', windowEnd: '21:00', timeZone: 'Europe/Berlin' },
    ['2027-03-27T20:15+01:00', '2027-03-28T20:15+02:00', '2027-03-28T21:15+02:00']
      .map((start) => ({ start: new Date(start) }))
  )

  assert.deepEqual(matches, [true, true, false])
})

test('a window that crosses midnight belongs to the day on which it starts', () => {
  const [saturday, sunday] = [5, 6]

  const matches = listMatches({ days: [6], windowStart: '23:00', windowEnd: '01:00' }, [
    { start: createDate('00:30', saturday) },
    { start: createDate('23:30', saturday) },
    { start: createDate('00:00', sunday) },
    { start: createDate('23:30', sunday) }
  ])

  assert.deepEqual(matches, [false, true, true, false])
})

test('a paused schedule matches nothing', () => {
  assert.deepEqual(listMatches({ isActive: false }, [{}]), [false])
})

test('a program on air is planned, and an ended one is not', () => {
  const matches = listMatches({}, [{ start: createDate('11:30') }, { start: createDate('11:00') }])

  assert.deepEqual(matches, [true, false])
})

test('a once schedule matches only its own airing', () => {
  const programs = [buildProgram(), buildProgram({ start: createDate('21:00') })]

  const plan = createPlan({ schedules: [buildOnceSchedule(programs[1])], programs })

  assert.deepEqual(listStatuses(plan, programs), [null, 'scheduled'])
})

const KEEP_POLICY_CASES = [
  { longer: ['all'], shorter: ['days', 999], intervalDays: 1 },
  { longer: ['lastN', 5], shorter: ['lastN', 2], intervalDays: 1 },
  { longer: ['days', 14], shorter: ['lastN', 5], intervalDays: 1 },
  { longer: ['lastN', 5], shorter: ['days', 14], intervalDays: 7 }
]

for (const { longer, shorter, intervalDays } of KEEP_POLICY_CASES) {
  test(`keeping ${longer} outranks ${shorter} for a program every ${intervalDays} days`, () => {
    const schedules = [shorter, longer]
      .map(([keepPolicy, keepValue]) => buildSchedule({ keepPolicy, keepValue }))
    const programs = [buildProgram(), buildProgram({ start: createDate('20:00', intervalDays) })]

    const plan = createPlan({ schedules, programs })

    assert.deepEqual(plan.map(({ scheduleId }) => scheduleId), [schedules[1].id, schedules[1].id])
  })
}
