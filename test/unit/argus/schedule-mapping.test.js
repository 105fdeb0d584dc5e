import { buildStoredSchedule, readSchedule } from './stored-schedule.js'

const mapSchedule = (fields) => readSchedule(buildStoredSchedule(fields))
const mapWithRules = (rules) => mapSchedule({ rules: { TitleEquals: ['News'], ...rules } })

test('a series that the editor can represent has no read-only values', () => {
  const schedule = mapWithRules({ Channels: ['two'], NewEpisodesOnly: ['True'] })

  expect(schedule).toMatchObject({ type: 'series', channelId: 'two', readOnlyValues: [] })
})

test('shows the default of the server for null padding', () => {
  expect(mapSchedule()).toMatchObject({ preMin: 1, postMin: 3 })
})

test('prefers the default padding of the only channel', () => {
  expect(mapWithRules({ Channels: ['one'] })).toMatchObject({ preMin: 1, postMin: 10 })
})

test('reads bit 0 of the day mask as Sunday', () => {
  expect(mapWithRules({ DaysOfWeek: ['67'] }).days).toEqual([0, 1, 6])
})

test('gives every day to a custom schedule without a day rule', () => {
  expect(mapWithRules({ AroundTime: ['20:00:00'] }))
    .toMatchObject({ type: 'custom', days: [0, 1, 2, 3, 4, 5, 6] })
})

test.each([
  [{ TitleEquals: ['News', 'Weather'] }, 'titleRule', 'Title is “News” or “Weather”'],
  [{ TitleEquals: [], TitleStartsWith: ['New'] }, 'titleRule', 'Title starts with “New”'],
  [{ TitleEquals: [] }, 'titleRule', 'Any title'],
  [{ Channels: ['one', 'deleted'] }, 'channelId', 'On Metro One or a removed channel'],
  [{ NotOnChannels: ['two'] }, 'channelId', 'Not on Atlas'],
  [{ NewTitlesOnly: ['True'] }, 'skipDuplicates', 'New titles only'],
  [{ DaysOfWeek: ['2', '2027-03-01T00:00:00+01:00'] }, null, 'Not before 2027-03-01'],
  [{ OnDate: ['2027-03-01T00:00:00+01:00'] }, 'days', 'On 2027-03-01'],
  [{ AroundTime: ['20:15:00'] }, null, 'Starts around 20:15'],
  [{ SkipRepeats: ['True'] }, null, 'Not marked as a repeat in the guide'],
  [{ SubTitleContains: ['Final'] }, null, 'Episode title contains “Final”'],
  [{ RuleOfNewerServer: ['7'] }, null, 'Rule of newer server “7”']
])('reports the rules %j as read-only', (rules, field, text) => {
  expect(mapWithRules(rules).readOnlyValues).toEqual([{ field, text }])
})

test.each([
  [{ PreRecordSeconds: 90 }, 'preMin', '90 s'],
  [{ PostRecordSeconds: 7380 }, 'postMin', '123 min'],
  [{ SchedulePriority: -2 }, 'priority', 'Very low'],
  [{ KeepUntilMode: 0 }, null, 'Recordings can be deleted when the disk is full'],
  [{ KeepUntilMode: 2, KeepUntilValue: 1500 }, 'keepPolicy', '1500 days'],
  [{ KeepUntilMode: 4, KeepUntilValue: 5 }, 'keepPolicy', 'All unwatched, and the last 5 watched']
])('reports the setting %j as read-only', (fields, field, text) => {
  expect(mapSchedule(fields).readOnlyValues).toEqual([{ field, text }])
})

test('locks every rule field of a manual schedule', () => {
  const rules = { Channels: ['two'], ManualSchedule: ['2027-03-01T20:00:00+01:00', '01:30:00'] }

  const { readOnlyValues } = mapSchedule({ rules })

  expect(readOnlyValues.map(({ field }) => field))
    .toEqual(['titleRule', 'channelId', 'days', 'windowStart', 'skipDuplicates'])
})
