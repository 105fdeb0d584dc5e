import assert from 'node:assert/strict'
import { test } from 'node:test'

import { parsePlaylist } from '#server/channels/parse-playlist.js'

const STREAM_URL = 'http://tuner.example/one.ts'

function parseLines (...lines) {
  return parsePlaylist(['#EXTM3U', ...lines].join('\n'))
}

function parseEntry (entryInfo) {
  return parseLines(`#EXTINF:-1 ${entryInfo}`, STREAM_URL).channels[0]
}

test('reads the name and the attributes of an entry', () => {
  const channel = parseEntry(
    'tvg-id="one.example" tvg-name="One_HD" tvg-chno="4.10" tvg-shift="-1.5" ' +
    'tvg-logo="http://logos.example/one.png" group-title="News; Local",One'
  )

  assert.deepEqual(channel, {
    displayName: 'One',
    number: '4.10',
    logoUrl: 'http://logos.example/one.png',
    groupNames: ['News', 'Local'],
    tvgId: 'one.example',
    tvgName: 'One_HD',
    guideShiftMin: -90,
    streamUrl: STREAM_URL,
    requestHeaders: {}
  })
})

for (const [entryInfo, field, expected] of [
  ['tvg-logo="http://a.example/1,2.png",News, Weather', 'displayName', 'News, Weather'],
  ['group-title="Children\'s",Kid\'s "TV"', 'displayName', 'Kid\'s "TV"'],
  ['tvg-name="One HD",', 'displayName', 'One HD'],
  [',http://tuner.example/user/secret/1.ts', 'displayName', 'Playlist line 2'],
  ['tvh-chnum="7",One', 'number', '7'],
  ['channel-number="4.1",4.1 WDAF', 'number', '4.1'],
  ['tvg-chno=12,One', 'number', '12'],
  ["tvg-id='one, two',One", 'tvgId', 'one, two'],
  ['tvg-id="",One', 'tvgId', null],
  ['tvg-shift="1,5",One', 'guideShiftMin', 90],
  ['tvg-logo="one.png",One', 'logoUrl', null]
]) {
  test(`${field} of ${entryInfo} is ${expected}`, () => {
    assert.equal(parseEntry(entryInfo)[field], expected)
  })
}

for (const [description, rewrite] of [
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['CR line endings', (text) => text.replaceAll('\n', '\r')],
  ['blank lines and indentation', (text) => `\n${text.replaceAll('\n', ' \n\n\t')}`],
  ['other letter case', (text) => text.replace('EXTINF', 'extinf').replace('tvg-id', 'TVG-ID')],
  ['an upper-case scheme', (text) => text.replace('http', 'HTTP')],
  ['a space before the duration', (text) => text.replace(':-1', ': -1')],
  ['comments and separators', (text) => text.replaceAll('\n', '\n# Note\n===== News =====\n')],
  ['a repeated header', (text) => `#EXTM3U\n${text}`],
  ['no header', (text) => text.replace('#EXTM3U\n', '')]
]) {
  test(`a playlist with ${description} gives the same result`, () => {
    const text = `#EXTM3U\n#EXTINF:-1 tvg-id="one.example",One\n${STREAM_URL}\n`

    assert.deepEqual(parsePlaylist(rewrite(text)), parsePlaylist(text))
  })
}

test('#EXTGRP applies to later entries until a group-title replaces it', () => {
  const { channels } = parseLines(
    '#EXTGRP:News',
    '#EXTINF:-1,One', STREAM_URL,
    '#EXTINF:-1,Two', STREAM_URL,
    '#EXTINF:-1 group-title="Sport",Three', STREAM_URL,
    '#EXTINF:-1,Four', STREAM_URL
  )

  const groupNames = channels.map((channel) => channel.groupNames)
  assert.deepEqual(groupNames, [['News'], ['News'], ['Sport'], []])
})

test('an empty #EXTGRP ends the group', () => {
  const { channels } = parseLines('#EXTGRP:News', '#EXTGRP:', '#EXTINF:-1,One', STREAM_URL)

  assert.deepEqual(channels[0].groupNames, [])
})

test('the tvg-shift of the header is the default of the entries', () => {
  const { channels } = parseLines('#EXTM3U tvg-shift=2', '#EXTINF:-1,One', STREAM_URL)

  assert.equal(channels[0].guideShiftMin, 120)
})

for (const [attribute, expected] of [
  ['x-tvg-url="http://a.example/1.xml, http://a.example/2.xml"', 'http://a.example/1.xml'],
  ['url-tvg="http://a.example/guide?ids=1,2"', 'http://a.example/guide?ids=1,2'],
  ['x-tvg-url="/srv/guide.xml"', null]
]) {
  test(`the guide URL of ${attribute} is ${expected}`, () => {
    const { guideUrl } = parseLines(`#EXTM3U ${attribute}`, '#EXTINF:-1,One', STREAM_URL)

    assert.equal(guideUrl, expected)
  })
}
