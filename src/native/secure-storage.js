import { deleteItem, getItem, setItem } from 'react-native-sensitive-info'

// The default accessControl shows a biometric prompt, which a background poll cannot answer.
const OPTIONS = { service: 'app.aircheck.passwords', accessControl: 'none' }

export const secureStorage = {
  /** Resolves with null when `id` has no password. Rejects when it cannot be decrypted. */
  async getPassword (id) {
    const item = await getItem(id, OPTIONS)
    if (!item) return null
    if (typeof item.value !== 'string') throw new Error(`The secure item ${id} has no value`)
    return item.value
  },

  async setPassword (id, password) {
    await setItem(id, password, OPTIONS)
  },

  async deletePassword (id) {
    await deleteItem(id, OPTIONS)
  }
}
