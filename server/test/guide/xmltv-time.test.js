import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createTimeParser } from '#server/guide/xmltv-time.js'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 }
const TIME_ZONES = [
  'Europe/Berlin', 'America/New_York', 'America/Sao_Paulo', 'Asia/Kolkata', 'Australia/Lord_Howe',
  'Pacific/Auckland'
]

const epochMs = fc.integer({ min: 946_684_800, max: 2_145_916_800 }).map((sec) => sec * 1000)

function formatLocalTime (timeMs, timeZone) {
  return new Date(timeMs).toLocaleString('sv', { timeZone }).replace(/\D/g, '')
}

for (const [text, expected] of [
  ['20270108201500 +0100', '2027-01-08T19:15:00Z'],
  ['20270108201500 -0330', '2027-01-08T23:45:00Z'],
  [' 20270108201500+01:00 ', '2027-01-08T19:15:00Z'],
  ['20270708201500 BST', '2027-07-08T19:15:00Z'],
  ['20270108201500 utc', '2027-01-08T20:15:00Z'],
  ['20270108240000 +0000', '2027-01-09T00:00:00Z'],
  ['202701082015', '2027-01-08T19:15:00Z'],
  ['20270708', '2027-07-07T22:00:00Z'],
  ['20270328015900', '2027-03-28T00:59:00Z'],
  ['20270328030000', '2027-03-28T01:00:00Z']
]) {
  test(`"${text}" is ${expected} when the default zone is Europe/Berlin`, () => {
    assert.equal(createTimeParser('Europe/Berlin')(text), Date.parse(expected))
  })
}

for (const text of [
  '', 'tomorrow', '1799430000', '2027010', '20270230120000', '20271301120000', '20270108126000',
  '20270108120000 XYZ', '20270108120000 +2500', '2027-01-08T20:15:00Z'
]) {
  test(`"${text}" is invalid`, () => {
    assert.equal(createTimeParser('UTC')(text), NaN)
  })
}

test('a time with an offset is the same instant in every default zone', () => {
  const offsets = fc.integer({ min: -720, max: 840 })
  const timeZones = fc.constantFrom(...TIME_ZONES)

  fc.assert(fc.property(epochMs, offsets, timeZones, (timeMs, offsetMin, timeZone) => {
    const localTime = formatLocalTime(timeMs + offsetMin * 60_000, 'UTC')
    const sign = offsetMin < 0 ? '-' : '+'
    const offset = formatLocalTime(Math.abs(offsetMin) * 60_000, 'UTC').slice(8, 12)

    assert.equal(createTimeParser(timeZone)(`${localTime} ${sign}${offset}`), timeMs)
  }), PROPERTY_OPTIONS)
})

test('a time without a zone is that local time in the default zone', () => {
  fc.assert(fc.property(epochMs, fc.constantFrom(...TIME_ZONES), (timeMs, timeZone) => {
    const localTime = formatLocalTime(timeMs, timeZone)

    assert.equal(formatLocalTime(createTimeParser(timeZone)(localTime), timeZone), localTime)
  }), PROPERTY_OPTIONS)
})

for (const [timeZone, transition] of [
  ['Europe/Berlin', '2027-10-31T01:00:00Z'],
  ['America/New_York', '2027-03-14T07:00:00Z'],
  ['America/New_York', '2027-11-07T06:00:00Z'],
  ['Pacific/Auckland', '2027-09-25T14:00:00Z']
]) {
  test(`local times in ${timeZone} are right around the change at ${transition}`, () => {
    const parseTime = createTimeParser(timeZone)

    for (let offsetMin = -900; offsetMin <= 900; offsetMin += 20) {
      const localTime = formatLocalTime(Date.parse(transition) + offsetMin * 60_000, timeZone)
      assert.equal(formatLocalTime(parseTime(localTime), timeZone), localTime)
    }
  })
}
