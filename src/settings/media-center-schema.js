import { z } from 'zod'

import { createConnectionSchema } from './connection-schema.js'

const DEFAULT_PORT = 8080
const MAX_NAME_LENGTH = 40

/** A media center without a name is named after its host. */
export const mediaCenterSchema = createConnectionSchema({
  name: z.string().trim().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`),
  isDefault: z.boolean()
}).transform((mediaCenter) => ({ ...mediaCenter, name: mediaCenter.name || mediaCenter.host }))

/**
 * Returns the input of `mediaCenterSchema`, with defaults for the absent fields.
 * @param {Partial<import('#app/storage/settings.js').MediaCenterHost> & { password?: string }} host
 */
export function getMediaCenterFormValues ({
  name = '', host = '', port = DEFAULT_PORT, username = '', password = '', isDefault = false
} = {}) {
  return { name, host, port: String(port), username, password, isDefault }
}
