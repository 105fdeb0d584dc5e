import {
  createCustomDraft, createOnceDraft, createSeriesDraft, createTitleSearchDraft
} from '#app/schedules/drafts.js'
import { buildProgram } from '#test/helpers/api-factories.js'

test('a once draft has its program and the one-tap defaults', () => {
  const draft = createOnceDraft(buildProgram({ id: 'program-7' }))

  expect(draft).toMatchObject({
    type: 'once',
    programId: 'program-7',
    preMin: 2,
    postMin: 5,
    keepPolicy: 'all',
    priority: 'normal'
  })
})

test('a series draft matches the exact title on its channel on any day', () => {
  const draft = createSeriesDraft(buildProgram({ title: 'Deep Forest', channelId: 'terra' }))

  expect(draft).toMatchObject({
    titleRule: 'Deep Forest', titleMatch: 'exact', channelId: 'terra', days: []
  })
})

test('a long title is cut to 80 characters in the name, but not in the rule', () => {
  const title = '🎬'.repeat(100)

  const draft = createSeriesDraft(buildProgram({ title }))

  expect(draft).toMatchObject({ name: '🎬'.repeat(80), titleRule: title })
})

test('a custom draft covers the local weekday and hour in which the program starts', () => {
  const fridayNight = new Date(2027, 0, 8, 23, 45).toISOString()

  const draft = createCustomDraft(buildProgram({ start: fridayNight }))

  expect(draft).toMatchObject({ days: [5], windowStart: '23:00', windowEnd: '00:00' })
})

test('a title search draft matches the trimmed text on any channel', () => {
  const draft = createTitleSearchDraft(' night ')

  expect(draft).toMatchObject({ titleRule: 'night', titleMatch: 'contains', channelId: null })
})

test('a draft from a search has single spaces between its words', () => {
  expect(createTitleSearchDraft('metro  report').titleRule).toBe('metro report')
})
