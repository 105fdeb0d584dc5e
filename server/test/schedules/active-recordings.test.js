import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  buildActiveRecording, buildProgram, createDate, createPlan, findEntry, listStatuses
} from '#test/helpers/planner.js'
import { buildOnceSchedule, buildSchedule } from '#test/helpers/schedule-factories.js'

const news = buildProgram({ start: createDate('20:00'), stop: createDate('21:00') })
const newsSchedule = buildSchedule({ priority: 'low', postMin: 5 })

function planDuringNews ({ extendedStop = null, ...inputs }) {
  const recording = buildActiveRecording({ program: news, schedule: newsSchedule, extendedStop })
  return createPlan({
    schedules: [newsSchedule],
    programs: [news],
    activeRecordings: [recording],
    tunerCount: 1,
    now: createDate('20:10'),
    ...inputs
  })
}

function planWithFilm ({ filmStart, ...inputs }) {
  const film = buildProgram({ title: 'Film', channelId: 'two', start: filmStart })
  const schedules = [newsSchedule, buildOnceSchedule(film, { priority: 'high' })]
  const plan = planDuringNews({ schedules, programs: [news, film], ...inputs })
  return { newsEntry: findEntry(plan, news), filmEntry: findEntry(plan, film) }
}

test('a program of higher priority does not interrupt an active recording', () => {
  const { newsEntry, filmEntry } = planWithFilm({ filmStart: createDate('20:30') })

  assert.deepEqual([newsEntry.status, filmEntry.status], ['recording', 'conflict'])
})

test('the padding of an active recording gives way to the next program', () => {
  const { newsEntry, filmEntry } = planWithFilm({ filmStart: createDate('21:00') })

  assert.equal(filmEntry.status, 'scheduled')
  assert.deepEqual(newsEntry.recordStop, createDate('21:00'))
})

test('an extension does not give way to the next program', () => {
  const extendedStop = createDate('21:30')

  const { newsEntry, filmEntry } = planWithFilm({ filmStart: createDate('21:00'), extendedStop })

  assert.equal(filmEntry.status, 'conflict')
  assert.deepEqual(newsEntry.recordStop, extendedStop)
})

test('an active recording stays planned during its padding', () => {
  const plan = planDuringNews({ now: createDate('21:02') })

  assert.deepEqual(findEntry(plan, news).recordStop, createDate('21:05'))
})

test('an active recording continues when the guide drops its program', () => {
  assert.deepEqual(listStatuses(planDuringNews({ programs: [] }), [news]), ['recording'])
})

test('an active recording runs to the new end of a program that the guide delays', () => {
  const plan = planDuringNews({ programs: [buildProgram({ start: createDate('20:15') })] })

  assert.deepEqual(plan.map(({ programId, recordStop }) => ({ programId, recordStop })), [
    { programId: news.id, recordStop: createDate('21:20') }
  ])
})

test('an active recording continues when its schedule is paused', () => {
  const plan = planDuringNews({ schedules: [{ ...newsSchedule, isActive: false }] })

  assert.deepEqual(listStatuses(plan, [news]), ['recording'])
})

test('an active recording leaves the plan when its schedule is deleted', () => {
  assert.deepEqual(planDuringNews({ schedules: [] }), [])
})
