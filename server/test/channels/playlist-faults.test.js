import assert from 'node:assert/strict'
import { test } from 'node:test'

import { parsePlaylist } from '#server/channels/parse-playlist.js'
import { buildPlaylist } from '#test/helpers/imports.js'

const VALID_ENTRY = '#EXTINF:-1,One\nhttp://tuner.example/one.ts'
const INVALID_ADDRESS = 'Invalid or unsupported stream address'

for (const [location, reason] of [
  ['file:///srv/private.ts', INVALID_ADDRESS],
  ['/srv/private.ts', INVALID_ADDRESS],
  ['pipe://ffmpeg -i http://tuner.example/a.ts', INVALID_ADDRESS],
  ['concat:http://tuner.example/a.ts|/srv/private.ts', INVALID_ADDRESS],
  ['-i http://tuner.example/a.ts', INVALID_ADDRESS],
  ['plugin://plugin.video.example/play', INVALID_ADDRESS],
  ['http://server:port/a.ts', INVALID_ADDRESS],
  ['http://tuner.example/a.ts|User-Agent=a%0D%0AHost: b', 'Invalid request header'],
  ['', 'No stream address']
]) {
  test(`skips and reports an entry with the address "${location}"`, () => {
    const { channels, skipped } = parsePlaylist(`#EXTINF:-1,Faulty\n${location}\n${VALID_ENTRY}`)

    assert.deepEqual(channels.map(({ displayName }) => displayName), ['One'])
    assert.deepEqual(skipped, [{ source: 'playlist', reason, count: 1, examples: ['Faulty'] }])
  })
}

test('reports a URL without #EXTINF by its line number', () => {
  const { skipped } = parsePlaylist(`${VALID_ENTRY}\nhttp://tuner.example/user/secret/2.ts`)

  assert.deepEqual(skipped[0].examples, ['Playlist line 3'])
})

test('an entry that is listed in two groups is one channel in both', () => {
  const playlist = buildPlaylist([{ name: 'One', group: 'News' }, { name: 'One', group: 'Local' }])

  const { channels } = parsePlaylist(playlist)

  assert.deepEqual(channels.map(({ groupNames }) => groupNames), [['News', 'Local']])
})

test('the report counts every skipped entry and names the first five', () => {
  const faultyEntries = [...'ABCDEFG'].map((name) => ({ name, url: 'pipe://a' }))

  const [report] = parsePlaylist(buildPlaylist([{ name: 'One' }, ...faultyEntries])).skipped

  assert.equal(report.count, 7)
  assert.deepEqual(report.examples, [...'ABCDE'])
})

for (const [text, message] of [
  [' \n', 'The file is empty.'],
  ['<!DOCTYPE html><title>Login</title>', 'The file is a web page or XML, not an M3U playlist.'],
  ['{"error":"expired"}', 'The file is not an M3U playlist.'],
  ['#EXTM3U\n', 'It has no usable channels.'],
  ['#EXTM3U\n#EXTINF:-1,One\n', 'It has no usable channels. No stream address: 1.'],
  ['#EXTM3U\n#EXT-X-TARGETDURATION:6\n', 'The file is one video stream, not a list of channels.']
]) {
  test(`rejects ${JSON.stringify(text)} and names the cause`, () => {
    assert.throws(() => parsePlaylist(text), { message })
  })
}

function buildLongPlaylist (channelCount) {
  return buildPlaylist(Array.from({ length: channelCount }, (_, index) => ({ name: `C${index}` })))
}

test('accepts 20,000 channels', () => {
  assert.equal(parsePlaylist(buildLongPlaylist(20_000)).channels.length, 20_000)
})

test('rejects 20,001 channels', () => {
  const playlist = buildLongPlaylist(20_001)

  assert.throws(() => parsePlaylist(playlist), { message: 'It has more than 20,000 channels.' })
})
