import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildGuide, buildProgramXml, parseGuideText } from '#test/helpers/imports.js'

async function parseProgram (overrides, options) {
  const { programs } = await parseGuideText(buildGuide([buildProgramXml(overrides)]), options)
  return programs[0]
}

test('reads the fields of a program and ignores other elements', async () => {
  const program = await parseProgram({
    title: 'Café Society',
    start: '20900101200000 +0100',
    stop: '20900101210000 +0100',
    children: `
      <sub-title>Pilot</sub-title><desc>First line.\nSecond line.</desc><lcn>4</lcn><date/>
      <credits><actor>Ann <image>http://images.example/ann.jpg</image></actor></credits>
      <category>Drama</category><category>Series</category>
      <icon src="relative.jpg"/><icon src="http://images.example/pilot.jpg"/>
      <episode-num system="xmltv_ns">0.1.</episode-num>`
  })

  assert.deepEqual(program, {
    channelId: 'one',
    start: Date.parse('2090-01-01T19:00:00Z'),
    stop: Date.parse('2090-01-01T20:00:00Z'),
    title: 'Café Society',
    normalizedTitle: 'cafe society',
    episodeTitle: 'Pilot',
    normalizedEpisodeTitle: 'pilot',
    seasonNumber: 1,
    episodeNumber: 2,
    episodeKey: 'cafe society|1.2.1',
    description: 'First line.\nSecond line.',
    category: 'Drama',
    imageUrl: 'http://images.example/pilot.jpg'
  })
})

for (const [description, title, expected] of [
  ['trims and joins the lines of', '\n  Evening\n  News ', 'Evening News'],
  ['decodes entities once in', 'Q&amp;A &amp;amp; &#233;', 'Q&A &amp; é'],
  ['reads CDATA in', '<![CDATA[Q&A <live>]]>', 'Q&A <live>'],
  ['accepts HTML entities in', 'A&nbsp;B &hearts;', 'A B &hearts;'],
  ['removes control characters from', 'Ne\u0000ws\u001a', 'News'],
  ['limits the length of', 'x'.repeat(501), 'x'.repeat(500)]
]) {
  test(`${description} a title`, async () => {
    assert.equal((await parseProgram({ title })).title, expected)
  })
}

for (const [language, expected] of [['en', 'English'], ['fr', 'Spanish'], [null, 'Spanish']]) {
  test(`takes the ${expected} description when the language is ${language}`, async () => {
    const children = '<desc lang="en"/><desc lang="es">Spanish</desc><desc>Unknown</desc>' +
      '<desc lang="EN-gb">English</desc><desc lang="en">English 2</desc>'

    assert.equal((await parseProgram({ children }, { language })).description, expected)
  })
}

test('shifts the times by the tvg-shift of the channel', async () => {
  const times = { start: '20900101200000', stop: '20900101210000' }

  const program = await parseProgram(times, { channels: [{ guideShiftMin: 90 }] })

  assert.equal(program.start, Date.parse('2090-01-01T21:30:00Z'))
  assert.equal(program.stop, Date.parse('2090-01-01T22:30:00Z'))
})

test('does not expand an entity that the DOCTYPE declares', async () => {
  const doctype = '<!DOCTYPE tv SYSTEM "xmltv.dtd" [<!ENTITY name SYSTEM "name.txt">]>'
  const guide = `${doctype}<tv>${buildProgramXml({ title: '&name;' })}</tv>`

  const { programs } = await parseGuideText(guide)

  assert.equal(programs[0].title, '&name;')
})

for (const [description, rewrite] of [
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['blank lines before the XML declaration', (text) => `\n\n${text}`],
  ['one character per chunk', (text) => [...text]]
]) {
  test(`a guide with ${description} gives the same result`, async () => {
    const guide = buildGuide([buildProgramXml({ children: '<desc>One &amp;\ntwo</desc>' })])

    assert.deepEqual(await parseGuideText(rewrite(guide)), await parseGuideText(guide))
  })
}
