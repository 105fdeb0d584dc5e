import { rm } from 'node:fs/promises'

import express from 'express'

import { createAircheckClient } from '#app/api/aircheck/client.js'
import { AIRCHECK_LOGIN } from '#dev/logins.js'
import { createApp } from '#server/app.js'
import { loadConfig } from '#server/config.js'
import { createLogger } from '#server/logger.js'
import { startServices } from '#server/services.js'
import { createEmptyDatabase, dropDatabase } from '../../server/test/helpers/postgres.js'
import { createFaultRouter, NO_FAULTS } from './faults.js'
import { serveWithCors } from './serve-with-cors.js'

export const SHARE_UNC_PATH = String.raw`\\nas\tv`

/**
 * Starts the real server behind the fault middleware and imports from `tuner`. It owns
 * `databaseName` and `recordingsDirectory`: both are deleted before the start and by `stop`.
 */
export async function startAircheckServer ({
  databaseName, recordingsDirectory, tuner, tunerCount, port
}) {
  async function deleteData () {
    await dropDatabase(databaseName)
    await rm(recordingsDirectory, { recursive: true, force: true })
  }

  await deleteData()
  const config = loadConfig({
    DATABASE_URL: await createEmptyDatabase(databaseName),
    AUTH_USERNAME: AIRCHECK_LOGIN.username,
    AUTH_PASSWORD: AIRCHECK_LOGIN.password,
    PLAYLIST_URL: `${tuner.origin}/playlist.m3u`,
    GUIDE_URL: `${tuner.origin}/guide.xml`,
    TUNER_COUNT: String(tunerCount),
    RECORDINGS_DIRECTORY: recordingsDirectory,
    RECORDINGS_UNC_PATH: SHARE_UNC_PATH,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error'
  })
  const logger = createLogger({ level: config.logLevel })
  const services = await startServices({ config, logger })
  await services.importer.runImport()

  const faults = { ...NO_FAULTS }
  const app = express()
    .use('/api/v1', createFaultRouter({ faults, services }))
    .use(createApp(services))
  const listener = await serveWithCors({ app }, port)
  const connection = { host: listener.host, port: listener.port, ...AIRCHECK_LOGIN }

  async function stop () {
    await listener.close()
    await services.stop()
    await deleteData()
  }

  return { ...connection, client: createAircheckClient(connection), faults, services, stop }
}
