import fc from 'fast-check'

import { formatOrigin } from '#app/api/transport.js'
import { isIpAddress, parseAddress } from '#app/settings/addresses.js'

test.each([
  ['nas', { host: 'nas', port: null }],
  [' HTTP://Nas:49943/ ', { host: 'nas', port: 49943 }],
  ['tv-server.home.', { host: 'tv-server.home', port: null }],
  ['http://192.168.1.20:8080/jsonrpc?x=1', { host: '192.168.1.20', port: 8080 }],
  ['[FD00::1]:8080', { host: 'fd00::1', port: 8080 }],
  ['fd00::1', { host: 'fd00::1', port: null }]
])('parses "%s"', (text, expected) => {
  expect(parseAddress(text)).toEqual(expected)
})

test.each([
  '', 'http://', 'my nas', 'nas..home', 'nas:0', 'nas:65536', 'nas:abc', 'user:secret@nas',
  'smb://nas', 'https://nas', String.raw`\\nas`
])('rejects "%s"', (text) => {
  expect(parseAddress(text)).toBeNull()
})

test('recovers the host and port of any origin, whatever its case and padding', () => {
  const addresses = fc.record({
    host: fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6()),
    port: fc.integer({ min: 1, max: 65535 })
  })

  fc.assert(fc.property(addresses, (address) => {
    expect(parseAddress(` ${formatOrigin(address).toUpperCase()}/ `)).toEqual(address)
  }), { seed: 1 })
})

test.each([
  ['192.168.1.20', true],
  ['fd00::1', true],
  ['nas1', false]
])('isIpAddress(%s) is %s', (host, expected) => {
  expect(isIpAddress(host)).toBe(expected)
})
