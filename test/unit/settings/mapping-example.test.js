import { createMappingExample, suggestMapping } from '#app/settings/mapping-example.js'

const MAPPING = { uncPrefix: String.raw`\\nas\tv`, replaceWith: 'smb://archive/tv' }

describe('createMappingExample', () => {
  test('uses the first file that the mapping matches', () => {
    const filePaths = [String.raw`\\nas\films\a.ts`, String.raw`\\NAS\TV\b.ts`]

    expect(createMappingExample(MAPPING, filePaths)).toEqual({
      filePath: String.raw`\\NAS\TV\b.ts`,
      shareUrl: 'smb://archive/tv/b.ts',
      matchCount: 1
    })
  })

  test('uses a sample path when no file matches', () => {
    expect(createMappingExample(MAPPING, []).shareUrl).toBe('smb://archive/tv/Title/Episode.ts')
  })
})

describe('suggestMapping', () => {
  test('suggests the first share without a mapping', () => {
    const filePaths = [String.raw`\\nas\tv\a.ts`, String.raw`\\nas\films\Title\b.ts`]

    expect(suggestMapping(filePaths, [MAPPING])).toEqual({
      uncPrefix: String.raw`\\nas\films`,
      replaceWith: 'smb://nas/films'
    })
  })

  test('suggests nothing for local paths', () => {
    expect(suggestMapping([String.raw`C:\rec\a.ts`, String.raw`\\?\C:\rec\a.ts`], [])).toBeNull()
  })
})
