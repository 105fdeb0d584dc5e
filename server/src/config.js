import path from 'node:path'

import { z } from 'zod'

import { isKnownTimeZone } from '#server/schedules/planner/local-time.js'

// In double quotes, .env turns the \n of a path into a line feed.
const UNC_PATH_PATTERN = /^\\(\\[^\\\p{Cc}]+){2,}$/u

export class ConfigError extends Error {}

function isSourceLocation (location) {
  if (!location.includes('://')) return !location.startsWith('~')
  return /^https?:/i.test(location) && URL.canParse(location)
}

function normalizeUncPath (uncPath) {
  return uncPath.replaceAll('/', '\\').replace(/\\+$/, '')
}

function createIntegerSchema ({ min, max }) {
  const message = `must be an integer from ${min} to ${max}`
  return z.coerce.number(message).int(message).min(min, message).max(max, message)
}

const requiredText = z.string('is required')
const sourceLocation = requiredText.trim()
  .refine(isSourceLocation, 'must be an http(s) URL, or a file path without ~')

const environmentSchema = z.object({
  DATABASE_URL: requiredText.trim()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  AUTH_USERNAME: requiredText.trim().regex(/^[^:]+$/, 'must not contain a colon'),
  AUTH_PASSWORD: requiredText,
  HOST: z.string().trim().default('0.0.0.0'),
  PORT: createIntegerSchema({ min: 0, max: 65535 }).default(49943),
  PLAYLIST_URL: sourceLocation,
  GUIDE_URL: sourceLocation.optional(),
  GUIDE_TIME_ZONE: z.string().trim()
    .refine(isKnownTimeZone, 'must be an IANA time zone such as Europe/Berlin')
    .default('UTC'),
  GUIDE_LANGUAGE: z.string().trim().optional(),
  TUNER_COUNT: createIntegerSchema({ min: 1, max: 64 }).default(2),
  RECORDINGS_DIRECTORY: requiredText.trim()
    .refine(path.isAbsolute, 'must be an absolute path on this computer, such as /srv/tv'),
  RECORDINGS_UNC_PATH: z.string().trim()
    .overwrite(normalizeUncPath)
    .regex(UNC_PATH_PATTERN, String.raw`must be a UNC path in single quotes, such as '\\nas\tv'`)
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info')
})

/**
 * Validates the environment variables. A blank variable counts as unset.
 * @param {Record<string, string | undefined>} environment
 * @throws {ConfigError} Names every invalid variable, and none of the values.
 */
export function loadConfig (environment) {
  const entries = Object.entries(environment).filter(([, value]) => value?.trim())
  const { data: variables, error } = environmentSchema.safeParse(Object.fromEntries(entries))
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path[0]} ${issue.message}`)
    throw new ConfigError(`Invalid configuration: ${problems.join('; ')}. See .env.example.`)
  }

  return {
    databaseUrl: variables.DATABASE_URL,
    authUsername: variables.AUTH_USERNAME,
    authPassword: variables.AUTH_PASSWORD,
    host: variables.HOST,
    port: variables.PORT,
    playlistUrl: variables.PLAYLIST_URL,
    guideUrl: variables.GUIDE_URL ?? null,
    guideTimeZone: variables.GUIDE_TIME_ZONE,
    guideLanguage: variables.GUIDE_LANGUAGE ?? null,
    tunerCount: variables.TUNER_COUNT,
    recordingsDirectory: path.resolve(variables.RECORDINGS_DIRECTORY),
    recordingsUncPath: variables.RECORDINGS_UNC_PATH ?? null,
    logLevel: variables.LOG_LEVEL
  }
}
