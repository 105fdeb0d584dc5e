import { createDraft } from '#app/schedules/drafts.js'
import { createPreviewInput, findFormErrors } from '#app/schedules/form-validation.js'
import { findChanges, toFormValues } from '#app/schedules/form-values.js'
import { isStricterKeepPolicy } from '#app/schedules/keep-policy.js'
import { buildSchedule } from '#test/helpers/api-factories.js'

const draft = createDraft({ name: 'Football', titleRule: 'Cup' })

function editValues (schedule, edits) {
  return { ...toFormValues(schedule), ...edits }
}

test.each([
  [{ name: '  ' }, 'name', 'Enter a name'],
  [{ name: 'x'.repeat(81) }, 'name', 'Use at most 80 characters'],
  [{ titleRule: ' ' }, 'titleRule', 'Enter a title to match'],
  [{ days: [] }, 'days', 'Choose at least one day'],
  [
    { windowStart: '20:00', windowEnd: '20:00' },
    'windowEnd',
    'Choose an end time that differs from the start'
  ],
  [{ preMin: '61' }, 'preMin', 'Enter 0 to 60 minutes'],
  [{ preMin: '' }, 'preMin', 'Enter 0 to 60 minutes'],
  [{ postMin: '-1' }, 'postMin', 'Enter 0 to 60 minutes'],
  [{ postMin: '2,5' }, 'postMin', 'Enter a whole number'],
  [{ keepPolicy: 'lastN', keepValue: '' }, 'keepValue', 'Enter a number from 1 to 999'],
  [{ keepPolicy: 'lastN', keepValue: '0' }, 'keepValue', 'Enter a number from 1 to 999'],
  [{ keepPolicy: 'days', keepValue: '1000' }, 'keepValue', 'Enter a number from 1 to 999']
])('rejects %j', (edits, field, message) => {
  expect(findFormErrors(draft, editValues(draft, edits))).toEqual({ [field]: { message } })
})

test.each([
  { name: '🎬'.repeat(80) },
  { preMin: '0', postMin: '60' },
  { windowStart: '23:00', windowEnd: '01:00' },
  { keepPolicy: 'days', keepValue: '999' },
  { keepPolicy: 'all', keepValue: 'ignored' }
])('accepts %j', (edits) => {
  expect(findFormErrors(draft, editValues(draft, edits))).toEqual({})
})

test.each([' 10 ', '010', '１０'])('reads %j as 10 minutes', (preMin) => {
  expect(findChanges(draft, editValues(draft, { preMin }))).toEqual({ preMin: 10 })
})

test('a stored value outside the range is accepted until it is changed', () => {
  const schedule = buildSchedule({ postMin: 123 })

  const findErrors = (edits) => findFormErrors(schedule, editValues(schedule, edits))

  expect(findErrors({ name: 'Renamed' })).toEqual({})
  expect(findErrors({ postMin: '124' })).toHaveProperty('postMin')
})

test('showing every day for an any-day series is no change', () => {
  const schedule = buildSchedule({ days: [] })

  expect(findChanges(schedule, toFormValues(schedule))).toEqual({})
})

test('the preview leaves out an invalid option and keeps the other edits', () => {
  const input = createPreviewInput(draft, editValues(draft, { preMin: '90', titleRule: 'Final' }))

  expect(input).toMatchObject({ preMin: 2, titleRule: 'Final' })
})

test('there is nothing to preview without a title', () => {
  expect(createPreviewInput(draft, editValues(draft, { titleRule: '' }))).toBeNull()
})

test.each([
  [['all'], ['days', 999], true],
  [['lastN', 5], ['lastN', 4], true],
  [['lastN', 5], ['days', 30], true],
  [['lastN', 5], ['lastN', 5], false],
  [['days', 7], ['days', 14], false],
  [['days', 7], ['all'], false]
])('changing the keep policy from %j to %j is stricter: %s', (previous, next, expected) => {
  const toPolicy = ([keepPolicy, keepValue = null]) => ({ keepPolicy, keepValue })

  const isStricter = isStricterKeepPolicy({ previous: toPolicy(previous), next: toPolicy(next) })

  expect(isStricter).toBe(expected)
})
