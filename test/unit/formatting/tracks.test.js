import { formatTrackLabel } from '#app/formatting/tracks.js'

test.each([
  ['ger', 'German'],
  ['deu', 'German'],
  ['cym', 'cym'],
  ['und', 'Track 2'],
  ['', 'Track 2']
])('labels the second track with language "%s" as %s', (language, expectedLabel) => {
  expect(formatTrackLabel({ index: 1, language })).toBe(expectedLabel)
})
