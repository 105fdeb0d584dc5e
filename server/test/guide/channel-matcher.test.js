import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createChannelMatcher } from '#server/guide/channel-matcher.js'

for (const [description, fields] of [
  ['tvg-id in another case', { tvgId: 'TÉLÉ 1.example' }],
  ['tvg-id with a feed suffix', { tvgId: 'télé 1.example@SD' }],
  ['tvg-name with underscores', { tvgName: 'Tele_One' }],
  ['name', { displayName: 'TÉLÉ ONE' }],
  ['virtual channel number', { number: '4.1' }]
]) {
  test(`matches a channel by its ${description}`, () => {
    const channel = { displayName: 'Other', ...fields }
    const matcher = createChannelMatcher([channel])

    matcher.addGuideChannel('télé 1.example', ['Télé One', '4.1'])

    assert.deepEqual([...matcher.resolveChannels('télé 1.example')], [channel])
  })
}

test('does not match a channel by a whole number', () => {
  const matcher = createChannelMatcher([{ displayName: 'Other', number: '4' }])

  matcher.addGuideChannel('four.example', ['4'])

  assert.equal(matcher.resolveChannels('four.example').size, 0)
})

test('matches a tvg-id without a <channel> element', () => {
  const matcher = createChannelMatcher([{ displayName: 'One', tvgId: 'one.example' }])

  assert.equal(matcher.resolveChannels('one.example').size, 1)
})

test('the tvg-id takes precedence over the name of an earlier guide channel', () => {
  const matcher = createChannelMatcher([{ displayName: 'One', tvgId: 'south.example' }])

  matcher.addGuideChannel('north.example', ['One'])
  matcher.addGuideChannel('south.example', ['One'])

  assert.equal(matcher.resolveChannels('north.example').size, 0)
  assert.equal(matcher.resolveChannels('south.example').size, 1)
})

test('a channel never takes the programs of two guide channels', () => {
  const matcher = createChannelMatcher([{ displayName: 'One', tvgId: 'south.example' }])
  matcher.addGuideChannel('north.example', ['One'])
  matcher.resolveChannels('north.example')

  assert.equal(matcher.resolveChannels('south.example').size, 0)
})

test('alternative streams of one channel all take its programs', () => {
  const channels = ['One', 'One HD'].map((displayName) => ({ displayName, tvgId: 'one.example' }))

  assert.deepEqual([...createChannelMatcher(channels).resolveChannels('one.example')], channels)
})
