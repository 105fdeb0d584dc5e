import fc from 'fast-check'

import { formatUrlDate, parseBodyDate } from '#app/api/argus/dates.js'

test.each([
  ['/Date(1800000000000)/', 0],
  ['/Date(1800000000000+0100)/', 60],
  ['/Date(1800000000000-0330)/', -210]
])('reads the number in %s as UTC and its suffix as the offset', (bodyDate, offsetMin) => {
  expect(parseBodyDate(bodyDate)).toEqual({ date: new Date('2027-01-15T08:00:00Z'), offsetMin })
})

test('reads a date before 1970', () => {
  expect(parseBodyDate('/Date(-1000)/').date).toEqual(new Date('1969-12-31T23:59:59Z'))
})

test('rejects a date in another format', () => {
  expect(() => parseBodyDate('2027-01-15')).toThrow('unreadable date')
})

test('writes a URL date as percent-encoded local time with its offset', () => {
  const segment = formatUrlDate({ date: new Date('2027-01-15T23:30:00Z'), offsetMin: 60 })

  expect(segment).toBe('2027-01-16T00%3A30%3A00.0000000%2B01%3A00')
})

test('a URL date is the same instant at every offset', () => {
  const epochSeconds = fc.integer({ min: 0, max: 2 ** 31 - 1 })
  const quarterHours = fc.integer({ min: -48, max: 56 })

  fc.assert(fc.property(epochSeconds, quarterHours, (seconds, quarterHourCount) => {
    const date = new Date(seconds * 1000)

    const segment = formatUrlDate({ date, offsetMin: quarterHourCount * 15 })

    expect(new Date(decodeURIComponent(segment))).toEqual(date)
  }), { seed: 67 })
})
