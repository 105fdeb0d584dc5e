import assert from 'node:assert/strict'
import { test } from 'node:test'

import { assignChannelIds } from '#server/channels/assign-channel-ids.js'

const ONE = { displayName: 'One', tvgId: 'one.example', streamUrl: 'http://tuner.example/1' }
const TWO = { displayName: 'Two', tvgId: 'two.example', streamUrl: 'http://tuner.example/2' }
const NEW_URL = 'http://tuner.example/new'

// The stored channels have the ids 'stored-0', 'stored-1' and so on.
function listIds ({ stored, imported }) {
  const storedChannels = stored.map((channel, index) => ({ ...channel, id: `stored-${index}` }))
  return assignChannelIds(imported, storedChannels).map(({ id }) => id)
}

for (const [unchangedField, changes] of [
  ['URL', { displayName: 'First', tvgId: 'first.example' }],
  ['tvg-id', { displayName: 'First', streamUrl: NEW_URL }],
  ['name', { tvgId: null, streamUrl: NEW_URL }]
]) {
  test(`a channel keeps its id when only its ${unchangedField} stays`, () => {
    assert.deepEqual(listIds({ stored: [ONE], imported: [{ ...ONE, ...changes }] }), ['stored-0'])
  })
}

test('channels keep their ids when their order changes', () => {
  assert.deepEqual(listIds({ stored: [ONE, TWO], imported: [TWO, ONE] }), ['stored-1', 'stored-0'])
})

test('the URL takes precedence over the name', () => {
  const ids = listIds({ stored: [ONE, TWO], imported: [{ ...TWO, displayName: 'One' }] })

  assert.deepEqual(ids, ['stored-1'])
})

test('channels that share a URL are told apart by name', () => {
  const alias = { ...TWO, streamUrl: ONE.streamUrl }

  const ids = listIds({ stored: [ONE, alias], imported: [alias, ONE] })

  assert.deepEqual(ids, ['stored-1', 'stored-0'])
})

test('channels that share a tvg-id are told apart by name', () => {
  const alternative = { ...TWO, tvgId: ONE.tvgId }
  const imported = [{ ...alternative, streamUrl: NEW_URL }]

  assert.deepEqual(listIds({ stored: [ONE, alternative], imported }), ['stored-1'])
})

test('a missing tvg-id matches no stored channel', () => {
  const [id] = listIds({ stored: [{ ...ONE, tvgId: null }], imported: [{ ...TWO, tvgId: null }] })

  assert.match(id, /^[0-9a-f]{16}$/)
})

test('a stored id is assigned to one channel only', () => {
  const ids = listIds({ stored: [ONE], imported: [{ ...ONE, streamUrl: NEW_URL }, ONE] })

  assert.deepEqual(ids.map((id) => id === 'stored-0'), [false, true])
})

test('channels that swap their URLs keep their ids', () => {
  const imported = [{ ...ONE, streamUrl: TWO.streamUrl }, { ...TWO, streamUrl: ONE.streamUrl }]

  assert.deepEqual(listIds({ stored: [ONE, TWO], imported }), ['stored-0', 'stored-1'])
})

test('a channel keeps its id when it takes over the URL of a hidden one', () => {
  const imported = [{ ...ONE, tvgId: null, streamUrl: TWO.streamUrl }]

  assert.deepEqual(listIds({ stored: [ONE, { ...TWO, isHidden: true }], imported }), ['stored-0'])
})
