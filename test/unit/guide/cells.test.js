import fc from 'fast-check'

import { buildCells } from '#app/guide/cells.js'
import { buildProgram } from '#test/helpers/api-factories.js'

const HOUR_MS = 3_600_000
const FIRST_DAY = { startMs: 0, stopMs: 24 * HOUR_MS }
const SECOND_DAY = { startMs: 24 * HOUR_MS, stopMs: 48 * HOUR_MS }

function buildProgramAt (startHour, stopHour) {
  return buildProgram({
    id: `${startHour}-${stopHour}`,
    start: new Date(startHour * HOUR_MS).toISOString(),
    stop: new Date(stopHour * HOUR_MS).toISOString()
  })
}

function describeCells (pages) {
  return buildCells('channel-1', pages)
    .map(({ type, startMs, stopMs }) => `${type} ${startMs / HOUR_MS}-${stopMs / HOUR_MS}`)
}

test('fills the time around programs with gaps', () => {
  const programs = [buildProgramAt(6, 8), buildProgramAt(9, 24)]

  expect(describeCells([{ day: FIRST_DAY, programs }]))
    .toEqual(['gap 0-6', 'program 6-8', 'gap 8-9', 'program 9-24'])
})

test('marks a day on which only other channels have programs', () => {
  const programs = [{ ...buildProgramAt(6, 8), channelId: 'channel-2' }]

  expect(describeCells([{ day: FIRST_DAY, programs }])).toEqual(['emptyDay 0-24'])
})

test('draws a program that is in the pages of two days once', () => {
  const programs = [buildProgramAt(23, 25)]

  expect(describeCells([{ day: FIRST_DAY, programs }, { day: SECOND_DAY, programs }]))
    .toEqual(['gap 0-23', 'program 23-25', 'gap 25-48'])
})

test('starts an overlapping program where the previous one stops', () => {
  const programs = [buildProgramAt(0, 13), buildProgramAt(12, 24)]

  expect(describeCells([{ day: FIRST_DAY, programs }])).toEqual(['program 0-13', 'program 13-24'])
})

test.each([
  { isLoading: true, expectedType: 'loading' },
  { isLoading: false, expectedType: 'failed' }
])('marks a day without a response as $expectedType', ({ isLoading, expectedType }) => {
  const pages = [
    { day: FIRST_DAY, programs: [buildProgramAt(0, 25)] },
    { day: SECOND_DAY, isLoading }
  ]

  expect(describeCells(pages)).toEqual(['program 0-25', `${expectedType} 25-48`])
})

test('covers the day without holes or overlaps for any programs', () => {
  const hour = fc.integer({ min: -4, max: 28 })

  fc.assert(fc.property(fc.array(fc.tuple(hour, hour)), (hourPairs) => {
    const programs = hourPairs.map(([startHour, stopHour]) => buildProgramAt(startHour, stopHour))

    const cells = buildCells('channel-1', [{ day: FIRST_DAY, programs }])

    const starts = cells.map(({ startMs }) => startMs)
    const stops = cells.map(({ stopMs }) => stopMs)
    expect([...starts, FIRST_DAY.stopMs]).toEqual([FIRST_DAY.startMs, ...stops])
    expect(cells.filter(({ startMs, stopMs }) => startMs >= stopMs)).toEqual([])
  }), { seed: 1 })
})
