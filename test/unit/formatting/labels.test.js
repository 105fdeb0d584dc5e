import { formatEpisodeLabel, formatInitials } from '#app/formatting/labels.js'

test.each([
  [{ seasonNumber: 2, episodeNumber: 5, episodeTitle: 'The Long Fog' }, 'S2 E5 · The Long Fog'],
  [{ seasonNumber: 0, episodeNumber: 1, episodeTitle: null }, 'S0 E1'],
  [{ seasonNumber: null, episodeNumber: 5, episodeTitle: null }, 'E5'],
  [{ seasonNumber: null, episodeNumber: null, episodeTitle: 'Owls' }, 'Owls'],
  [{ seasonNumber: null, episodeNumber: null, episodeTitle: null }, '']
])('formatEpisodeLabel formats %j as "%s"', (episode, expected) => {
  expect(formatEpisodeLabel(episode)).toBe(expected)
})

test.each([
  ['Cinema Club', 'CC'],
  ['Terra', 'TE'],
  ['The Lighthouse Keepers', 'LK'],
  ['[HD] Arena', 'HA'],
  ['Первый канал', 'ПК'],
  ['日本テレビ', '日本'],
  ['***', '?']
])('formatInitials formats %s as %s', (name, expected) => {
  expect(formatInitials(name)).toBe(expected)
})
