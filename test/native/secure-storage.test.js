import { secureStorage } from '#app/native/secure-storage.js'

const mockHybridObject = { getItem: jest.fn(), setItem: jest.fn(), deleteItem: jest.fn() }

jest.mock('react-native-nitro-modules', () => ({
  getHybridObjectConstructor: () => jest.fn(() => mockHybridObject)
}))

const ITEM_ID = { key: 'server-1', service: 'app.aircheck.passwords' }

test('writes a password without biometric access control', async () => {
  await secureStorage.setPassword('server-1', 'pässword')

  expect(mockHybridObject.setItem)
    .toHaveBeenCalledWith({ ...ITEM_ID, value: 'pässword', accessControl: 'none' })
})

test('reads the value of the stored item', async () => {
  mockHybridObject.getItem.mockResolvedValueOnce({ ...ITEM_ID, value: 'pässword' })

  expect(await secureStorage.getPassword('server-1')).toBe('pässword')
  expect(mockHybridObject.getItem).toHaveBeenCalledWith({ ...ITEM_ID, includeValue: true })
})

test('resolves with null when no password is stored', async () => {
  mockHybridObject.getItem.mockResolvedValueOnce(null)

  expect(await secureStorage.getPassword('server-1')).toBeNull()
})

test('rejects when the item cannot be decrypted', async () => {
  mockHybridObject.getItem.mockRejectedValueOnce(new Error('Keystore operation failed'))

  await expect(secureStorage.getPassword('server-1')).rejects.toThrow('Keystore operation failed')
})

test('rejects when the item has no value', async () => {
  mockHybridObject.getItem.mockResolvedValueOnce(ITEM_ID)

  await expect(secureStorage.getPassword('server-1')).rejects.toThrow('has no value')
})

test('deletes a password', async () => {
  await secureStorage.deletePassword('server-1')

  expect(mockHybridObject.deleteItem).toHaveBeenCalledWith(ITEM_ID)
})
