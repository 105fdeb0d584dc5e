import { formatBytes, formatCount } from '#app/formatting/numbers.js'

test.each([
  [0, '0 B'],
  [640e6, '640 MB'],
  [999.9e6, '1 GB'],
  [3.14e9, '3.1 GB'],
  [1.2e12, '1.2 TB']
])('formatBytes formats %d as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected)
})

test.each([
  [0, '0 programs'],
  [1, '1 program'],
  [1204, '1,204 programs']
])('formatCount formats %d as %s', (count, expected) => {
  expect(formatCount(count, 'program')).toBe(expected)
})
