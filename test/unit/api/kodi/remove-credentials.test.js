import fc from 'fast-check'

import { removeCredentials } from '#app/api/kodi/remove-credentials.js'

test.each([
  ['smb://anna:secret@nas/tv/a.ts', 'smb://nas/tv/a.ts'],
  ['smb://HOME;anna@nas/tv/a.ts', 'smb://nas/tv/a.ts'],
  ['smb://anna:p@ss#1@nas/tv/a.ts', 'smb://nas/tv/a.ts'],
  ['smb://anna:se/cret@nas/tv/a.ts', 'smb://nas/tv/a.ts'],
  ['smb://anna:secret@nas/tv/Live @ 5.ts', 'smb://nas/tv/Live @ 5.ts'],
  ['http://anna:secret@nas:8000/a.ts', 'http://nas:8000/a.ts']
])('removes the login of %s', (url, expectedUrl) => {
  expect(removeCredentials(url)).toBe(expectedUrl)
})

test.each([
  'smb://nas/tv/Live @ 5.ts',
  'http://nas:8000/a@b.ts',
  'http://[fd00::1]:8000/a@b.ts',
  'News: Live @ 5'
])('leaves %s unchanged', (url) => {
  expect(removeCredentials(url)).toBe(url)
})

test('removes any percent-encoded password', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (password) => {
    const url = `smb://anna:${encodeURIComponent(password)}@nas/tv/a@b.ts`

    expect(removeCredentials(url)).toBe('smb://nas/tv/a@b.ts')
  })

  fc.assert(property, { seed: 1 })
})
