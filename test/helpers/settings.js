import { DEFAULT_SETTINGS, writeSettings } from '#app/storage/settings.js'

export function buildServerConfig (overrides) {
  return {
    id: 'home',
    name: 'Home server',
    kind: 'aircheck',
    host: '127.0.0.1',
    port: 49943,
    username: '',
    prefersStreaming: false,
    isActive: true,
    lastOkAt: null,
    ...overrides
  }
}

export function buildMediaCenter (overrides) {
  return {
    id: 'living-room',
    name: 'Living room',
    host: '127.0.0.1',
    port: 8080,
    username: '',
    apiVersion: '20.1',
    isDefault: true,
    ...overrides
  }
}

/** Stores the default settings with one server and with `overrides` applied. */
export function seedSettings ({ keyValueStorage }, overrides) {
  return writeSettings(keyValueStorage, {
    ...DEFAULT_SETTINGS,
    servers: [buildServerConfig()],
    ...overrides,
    preferences: { ...DEFAULT_SETTINGS.preferences, ...overrides?.preferences }
  })
}
