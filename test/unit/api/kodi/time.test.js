import fc from 'fast-check'

import { createKodiTime, parseKodiTime } from '#app/api/kodi/time.js'

test('splits seconds into the four fields of a Kodi time', () => {
  expect(createKodiTime(3725.5)).toEqual({ hours: 1, minutes: 2, seconds: 5, milliseconds: 500 })
})

test('carries rounded milliseconds into the larger fields', () => {
  expect(createKodiTime(59.9996)).toEqual({ hours: 0, minutes: 1, seconds: 0, milliseconds: 0 })
})

test('reads the negative time of an invalid clock as 0', () => {
  expect(parseKodiTime({ hours: -596, minutes: -31, seconds: -23, milliseconds: -648 })).toBe(0)
})

test('a position survives the conversion in both directions', () => {
  const property = fc.property(fc.nat({ max: 86_399_999 }), (positionMs) => {
    expect(parseKodiTime(createKodiTime(positionMs / 1000))).toBeCloseTo(positionMs / 1000, 4)
  })

  fc.assert(property, { seed: 1 })
})
