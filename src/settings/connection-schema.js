import { z } from 'zod'

import { isValidPort, parseAddress } from './addresses.js'

const hostSchema = z
  .string()
  .trim()
  .min(1, 'Enter a host name or IP address')
  .refine((text) => !/^https:/i.test(text), 'Use the http address; https is not supported')
  .refine(parseAddress, 'Enter a host such as nas.home or 192.168.1.20')

/**
 * Returns the schema of a form with `ConnectionFields` and `otherFields`. It parses the typed
 * strings to a `Connection`. A port typed as part of `host` overrides `port`.
 * @param {Record<string, import('zod').ZodType>} [otherFields]
 */
export function createConnectionSchema (otherFields) {
  return z
    .object({
      host: hostSchema,
      port: z.string().trim().refine(isValidPort, 'Enter a port from 1 to 65535'),
      username: z.string().trim().regex(/^[^:]*$/, 'A username cannot contain a colon'),
      password: z.string(),
      ...otherFields
    })
    .transform((values) => {
      const { host, port } = parseAddress(values.host)
      return { ...values, host, port: port ?? Number(values.port) }
    })
}
