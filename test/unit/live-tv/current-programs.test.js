import fc from 'fast-check'

import { advancePrograms, isOutdated } from '#app/live-tv/current-programs.js'
import { buildProgram } from '#test/helpers/api-factories.js'

const toTimestamp = (time) => `2027-01-08T${time}:00.000Z`
const news = buildProgram({ id: 'news', start: toTimestamp('20:00'), stop: toTimestamp('20:30') })
const film = buildProgram({ id: 'film', start: toTimestamp('20:45'), stop: toTimestamp('22:00') })

test.each([
  { when: 'on a phone whose clock is behind', time: '19:59', current: news, next: film },
  { when: 'during the current program', time: '20:29', current: news, next: film },
  { when: 'in the gap after it', time: '20:30', current: null, next: film },
  { when: 'during the next program', time: '20:45', current: film, next: null },
  { when: 'after both', time: '22:00', current: null, next: null }
])('selects the programs $when', ({ time, current, next }) => {
  const now = new Date(toTimestamp(time))

  expect(advancePrograms({ current: news, next: film }, now)).toEqual({ current, next })
})

test('an entry without a current program is outdated once the next one starts', () => {
  expect(isOutdated({ current: null, next: film }, new Date(film.start))).toBe(true)
})

test('an advanced entry is never outdated', () => {
  const entries = fc.record({
    current: fc.constantFrom(news, null),
    next: fc.constantFrom(film, null)
  })
  const dates = fc.date({
    min: new Date(toTimestamp('19:00')),
    max: new Date(toTimestamp('23:00')),
    noInvalidDate: true
  })

  fc.assert(fc.property(entries, dates, (entry, now) => {
    expect(isOutdated(advancePrograms(entry, now), now)).toBe(false)
  }), { seed: 1 })
})
