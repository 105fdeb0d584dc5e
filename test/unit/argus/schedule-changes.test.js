import fc from 'fast-check'

import { applyChanges } from '#app/api/argus/schedule-changes.js'
import { buildStoredSchedule, readSchedule } from './stored-schedule.js'

const arbitraryChanges = fc.record({
  name: fc.string({ minLength: 1, maxLength: 80 }),
  titleRule: fc.stringMatching(/^\w{1,20}$/),
  titleMatch: fc.constantFrom('exact', 'contains'),
  channelId: fc.constantFrom('one', 'two', null),
  days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  windowStart: fc.constantFrom('00:00', '23:59'),
  windowEnd: fc.constantFrom('01:30', '12:00'),
  preMin: fc.integer({ min: 0, max: 60 }),
  keepPolicy: fc.constantFrom('days', 'lastN'),
  keepValue: fc.integer({ min: 1, max: 999 }),
  priority: fc.constantFrom('low', 'normal', 'high'),
  skipDuplicates: fc.boolean(),
  isActive: fc.boolean()
}, { requiredKeys: [] })

const STORED_SCHEDULE = buildStoredSchedule({
  KeepUntilMode: 3,
  KeepUntilValue: 10,
  ProcessingCommands: [{ Name: 'Remove ads' }],
  rules: {
    TitleEquals: ['News'],
    CategoryEquals: ['Politics'],
    StartingBetween: ['18:00:00', '20:00:00']
  }
})

function editSchedule (stored, changes) {
  return applyChanges({ stored, schedule: readSchedule(stored), changes })
}

function editRules (rules, changes) {
  const { Rules } = editSchedule(buildStoredSchedule({ rules }), changes)
  return Object.fromEntries(Rules.map((rule) => [rule.Type, rule.Arguments]))
}

test('any changes read back as they were written', () => {
  fc.assert(fc.property(arbitraryChanges, (changes) => {
    expect(readSchedule(editSchedule(STORED_SCHEDULE, changes))).toMatchObject({ ...changes })
  }), { seed: 67 })
})

test('any changes preserve unknown rules, null padding and processing commands', () => {
  fc.assert(fc.property(arbitraryChanges, (changes) => {
    expect(editSchedule(STORED_SCHEDULE, changes)).toMatchObject({
      Rules: expect.arrayContaining([{ Type: 'CategoryEquals', Arguments: ['Politics'] }]),
      PostRecordSeconds: null,
      ProcessingCommands: [{ Name: 'Remove ads' }]
    })
  }), { seed: 67 })
})

test('changing the days preserves their start date', () => {
  const startDate = '2027-03-01T00:00:00+01:00'

  expect(editRules({ DaysOfWeek: ['2', startDate] }, { days: [0, 6] }))
    .toEqual({ DaysOfWeek: ['65', startDate] })
})

test('setting a window replaces the approximate time', () => {
  expect(editRules({ AroundTime: ['20:00:00'] }, { windowStart: '19:00', windowEnd: '21:30' }))
    .toEqual({ StartingBetween: ['19:00:00', '21:30:00'] })
})

test('clearing the window removes its rule', () => {
  const rules = { StartingBetween: ['19:00:00', '21:30:00'] }

  expect(editRules(rules, { windowStart: null, windowEnd: null })).toEqual({})
})

test('choosing any channel removes the channel rule', () => {
  expect(editRules({ Channels: ['two'] }, { channelId: null })).toEqual({})
})

test('another edit preserves a name that is too long for the editor', () => {
  const stored = buildStoredSchedule({ Name: 'n'.repeat(200) })

  expect(editSchedule(stored, { isActive: false })).toEqual({ ...stored, IsActive: false })
})

test('refuses a limited keep policy without a count', () => {
  expect(() => editSchedule(buildStoredSchedule(), { keepPolicy: 'lastN' }))
    .toThrow('Enter how many to keep')
})
