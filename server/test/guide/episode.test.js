import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildGuide, buildProgramXml, parseGuideText } from '#test/helpers/imports.js'

// Keys other than `title` and `episodeTitle` are <episode-num> systems.
async function parseEpisode ({ title = 'Quiz', episodeTitle = '', ...numberBySystem }) {
  const numbers = Object.entries(numberBySystem)
    .map(([system, text]) => `<episode-num system="${system}">${text}</episode-num>`)
  const children = `<sub-title>${episodeTitle}</sub-title>${numbers.join('')}`
  const { programs } = await parseGuideText(buildGuide([buildProgramXml({ title, children })]))
  return programs[0]
}

for (const [episode, expected] of [
  [{ xmltv_ns: '2 . 9 . 0/1' }, [3, 10]],
  [{ xmltv_ns: '18/20.50/30.' }, [19, 51]],
  [{ xmltv_ns: ' . 18 . ' }, [null, 19]],
  [{ xmltv_ns: '-1.153.0/1' }, [null, 154]],
  [{ xmltv_ns: '2019.6.0' }, [2020, 7]],
  [{ xmltv_ns: '99999999999.0.' }, [null, 1]],
  [{ xmltv_ns: '..', onscreen: 'S04 E12' }, [4, 12]],
  [{ common: 'S04E210' }, [4, 210]],
  [{ onscreen: '2x05' }, [2, 5]],
  [{ onscreen: 'Ep. 7' }, [null, 7]],
  [{ onscreen: 'S14aE2' }, [null, null]],
  [{ 'original-air-date': '2022-11-04' }, [null, null]]
]) {
  test(`season and episode of ${JSON.stringify(episode)}`, async () => {
    const { seasonNumber, episodeNumber } = await parseEpisode(episode)

    assert.deepEqual([seasonNumber, episodeNumber], expected)
  })
}

for (const episode of [
  {},
  { dd_progid: 'SH00347054.0000' },
  { dd_progid: 'EP00347054.0000' },
  { dd_progid: '4711' },
  { xmltv_ns: '3..' },
  { xmltv_ns: '.25/0.' },
  { onscreen: 'S00E00' },
  { episodeTitle: 'QUIZ' }
]) {
  test(`${JSON.stringify(episode)} identifies no episode`, async () => {
    assert.equal((await parseEpisode(episode)).episodeKey, null)
  })
}

for (const [first, second] of [
  [{ xmltv_ns: '0.1.0/1' }, { onscreen: 'S01E02', episodeTitle: 'Final' }],
  [{ dd_progid: 'EP02231793.0130' }, { dd_progid: 'EP022317930130' }],
  [{ dd_progid: 'MV00123456.0000' }, { dd_progid: 'MV00123456.0000', title: 'QUIZ' }],
  [{ episodeTitle: 'Début' }, { episodeTitle: 'debut' }]
]) {
  test(`${JSON.stringify(first)} and ${JSON.stringify(second)} are one episode`, async () => {
    const { episodeKey } = await parseEpisode(first)

    assert.notEqual(episodeKey, null)
    assert.equal((await parseEpisode(second)).episodeKey, episodeKey)
  })
}

for (const [first, second] of [
  [{ xmltv_ns: '0.1.0/2' }, { xmltv_ns: '0.1.1/2' }],
  [{ xmltv_ns: '0.1.' }, { xmltv_ns: '0.1.', title: 'Drama' }],
  [{ episodeTitle: 'Final', xmltv_ns: '0..' }, { episodeTitle: 'Final', xmltv_ns: '1..' }]
]) {
  test(`${JSON.stringify(first)} and ${JSON.stringify(second)} are two episodes`, async () => {
    const { episodeKey } = await parseEpisode(first)

    assert.notEqual((await parseEpisode(second)).episodeKey, episodeKey)
  })
}
