import { createShareMappingSchema } from '#app/settings/share-mapping-schema.js'

const CLEAN_MAPPING = { uncPrefix: String.raw`\\nas\tv`, replaceWith: 'smb://nas/tv' }

function parseMapping (overrides, otherMappings = []) {
  return createShareMappingSchema(otherMappings).safeParse({ ...CLEAN_MAPPING, ...overrides })
}

test.each([
  { uncPrefix: String.raw` \\nas\tv\ ` },
  { uncPrefix: '//nas/tv/' },
  { replaceWith: ' SMB://nas/tv/ ' },
  { replaceWith: String.raw`smb://nas\tv` }
])('gives %j the same result as the clean value', (overrides) => {
  expect(parseMapping(overrides).data).toEqual(CLEAN_MAPPING)
})

test.each([
  ['uncPrefix', ''],
  ['uncPrefix', String.raw`C:\rec`],
  ['uncPrefix', String.raw`\\?\C:\rec`],
  ['replaceWith', 'smb://'],
  ['replaceWith', 'http://nas/tv'],
  ['replaceWith', 'smb://user:secret@nas/tv']
])('rejects %s "%s"', (field, text) => {
  expect(parseMapping({ [field]: text }).error.issues[0].path).toEqual([field])
})

test('rejects the uncPrefix of another mapping, whatever its case', () => {
  const { error } = parseMapping({ uncPrefix: '//NAS/TV/' }, [CLEAN_MAPPING])

  expect(error.issues[0].message).toBe('Another mapping already has this path')
})
