import { z } from 'zod'

import { createConnectionSchema } from './connection-schema.js'

const DEFAULT_PORT = 49943
const MAX_NAME_LENGTH = 80
const CONNECTION_FIELDS = ['host', 'port', 'username', 'password']

/** A server without a name is named after its host. */
export const serverSchema = createConnectionSchema({
  name: z.string().trim().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`),
  prefersStreaming: z.boolean(),
  isActive: z.boolean()
}).transform((server) => ({ ...server, name: server.name || server.host }))

/**
 * Returns the input of `serverSchema` for a saved server, with defaults for the absent fields.
 * @param {Partial<import('#app/storage/settings.js').ServerConfig> & { password?: string }} server
 */
export function getServerFormValues ({
  name = '', host = '', port = DEFAULT_PORT, username = '', password = '',
  prefersStreaming = false, isActive = true
} = {}) {
  return { name, host, port: String(port), username, password, prefersStreaming, isActive }
}

/**
 * @param {import('#app/api/transport.js').Connection} first
 * @param {import('#app/api/transport.js').Connection} second
 */
export function isSameConnection (first, second) {
  return CONNECTION_FIELDS.every((field) => first[field] === second[field])
}
