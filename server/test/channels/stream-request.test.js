import assert from 'node:assert/strict'
import { test } from 'node:test'

import { parsePlaylist } from '#server/channels/parse-playlist.js'

const STREAM_URL = 'http://tuner.example/a.ts'

function parseChannel (...lines) {
  return parsePlaylist(lines.join('\n')).channels[0]
}

test('moves the suffix of a URL to the request headers', () => {
  const channel = parseChannel('#EXTINF:-1,One', `${STREAM_URL}|User-Agent=Test/1`)

  assert.equal(channel.streamUrl, STREAM_URL)
  assert.deepEqual(channel.requestHeaders, { 'User-Agent': 'Test/1' })
})

test('decodes the values and normalizes the names of a suffix', () => {
  const suffix = 'user-agent=Test%2F1 (Linux)&referrer=http://a.example/'

  const { requestHeaders } = parseChannel('#EXTINF:-1,One', `${STREAM_URL}|${suffix}`)

  assert.deepEqual(requestHeaders, { 'User-Agent': 'Test/1 (Linux)', Referer: 'http://a.example/' })
})

test('reads request headers from quoted and unquoted #EXTVLCOPT lines', () => {
  const { requestHeaders } = parseChannel(
    '#EXTINF:-1,One',
    '#EXTVLCOPT:http-user-agent="Test/1 (a, b)"',
    '#EXTVLCOPT:http-referrer=http://a.example/',
    STREAM_URL
  )

  assert.deepEqual(requestHeaders, { 'User-Agent': 'Test/1 (a, b)', Referer: 'http://a.example/' })
})

test('reads a request header from an #EXTINF attribute', () => {
  const { requestHeaders } = parseChannel('#EXTINF:-1 user-agent="Test/1 (a, b)",One', STREAM_URL)

  assert.deepEqual(requestHeaders, { 'User-Agent': 'Test/1 (a, b)' })
})

test('the suffix overrides an attribute', () => {
  const channel = parseChannel('#EXTINF:-1 user-agent="A",One', `${STREAM_URL}|USER-AGENT=B`)

  assert.deepEqual(channel.requestHeaders, { 'User-Agent': 'B' })
})

for (const streamUrl of [
  'https://tuner.example/live/index.m3u8?token=a%2Fb',
  'rtsp://tuner.example:554/?freq=474&pids=0,16',
  'rtmp://tuner.example/live/one',
  'udp://@239.0.0.1:1234'
]) {
  test(`keeps ${streamUrl} unchanged`, () => {
    assert.equal(parseChannel('#EXTINF:-1,One', streamUrl).streamUrl, streamUrl)
  })
}
