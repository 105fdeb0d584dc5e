import { splitAtMatch } from '#app/guide/search-match.js'

test.each([
  ['News at Midnight', 'NIGHT', 'News at Mid[night]'],
  ['Crème de la Crème', 'creme', '[Crème] de la Crème'],
  ['Cafe\u0301 del Puerto', 'cafe', '[Café] del Puerto'],
  ['Cafe Society', 'café', '[Cafe] Society'],
  ['Северное сияние', 'СИЯ', 'Северное [сия]ние'],
  ['🎬 Film Night', 'film', '🎬 [Film] Night'],
  ['저녁 뉴스', '뉴스', '저녁 [뉴스]'],
  ['M*A*S*H', 'a*s', 'M*[A*S]*H'],
  ['Deep Forest', 'owl', 'Deep Forest[]']
])('splits %s at %s', (text, searchText, expected) => {
  const { before, match, after } = splitAtMatch(text, searchText)

  expect(`${before}[${match}]${after}`).toBe(expected)
})
