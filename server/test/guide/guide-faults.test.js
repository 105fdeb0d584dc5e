import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildGuide, buildProgramXml, parseGuideText } from '#test/helpers/imports.js'

const VALID_PROGRAM = buildProgramXml({ title: 'Valid', start: '20900101200000' })

for (const [times, reason] of [
  [{ start: 'soon' }, 'Unreadable time or time zone'],
  [{ start: '20900101100000', stop: '20900101110000 XYZ' }, 'Unreadable time or time zone'],
  [{ start: '20900101100000', stop: '20900101090000' }, 'Does not end after it starts'],
  [{ start: '20900101200000' }, 'Starts at the same time as another program']
]) {
  test(`skips and reports a program with ${JSON.stringify(times)}`, async () => {
    const guide = buildGuide([VALID_PROGRAM, buildProgramXml({ title: 'Faulty', ...times })])

    const { programs, skipped } = await parseGuideText(guide)

    assert.deepEqual(programs.map(({ title }) => title), ['Valid'])
    assert.deepEqual(skipped, [{ source: 'guide', reason, count: 1, examples: ['Faulty'] }])
  })
}

test('a zero-length program does not displace the one that shares its start', async () => {
  const zeroLength = buildProgramXml({ start: '20900101200000', stop: '20900101200000' })

  const { programs } = await parseGuideText(buildGuide([zeroLength, VALID_PROGRAM]))

  assert.deepEqual(programs.map(({ title }) => title), ['Valid'])
})

test('reports a program without a title by its channel', async () => {
  const guide = buildGuide([buildProgramXml({ title: ' ' }), VALID_PROGRAM])

  const { skipped: [report] } = await parseGuideText(guide)

  assert.equal(report.reason, 'Program without a title')
  assert.deepEqual(report.examples, ['One'])
})

test('reports the channels that the guide has no programs for', async () => {
  const channels = [{}, { id: 'two', displayName: 'Two', tvgId: 'two.example' }]

  const { skipped: [report] } = await parseGuideText(buildGuide([VALID_PROGRAM]), { channels })

  assert.equal(report.reason, 'Channel without guide data')
  assert.deepEqual(report.examples, ['Two'])
})

for (const [description, text, message] of [
  ['an empty file', '\n', /The file is empty/],
  ['a web page', '<!DOCTYPE html><html><body>Login</body></html>', /a web page/],
  ['a web page with a lower-case doctype', '<!doctype html>\n<html lang=en>', /a web page/],
  ['JSON', '{"error":"expired"}', /not an XMLTV guide/],
  ['other XML', '<rss></rss>', /not an XMLTV guide/],
  ['a file that ends in its prolog', '<?xml version="1.0"?><t', /incomplete/],
  ['a file that ends between programs', `<tv>${VALID_PROGRAM}`, /incomplete/],
  ['an unclosed element', '<tv>\n<programme><title>A\n</programme></tv>', /XML at line 3/],
  ['an unescaped ampersand', '<tv><a>Q & A</a><a>&amp;</a></tv>', /"&" that is not written/],
  ['an unescaped ampersand near the end', '<tv><a>Q & A</a></tv>', /"&" that is not written/],
  ['a guide without programs', '<tv><channel id="one.example"/></tv>', /has no programs/],
  ['a guide for other channels', buildGuide([buildProgramXml({ channel: 'x' })]), /None of its/]
]) {
  test(`rejects ${description} and names the cause`, async () => {
    await assert.rejects(parseGuideText(text), { message })
  })
}
