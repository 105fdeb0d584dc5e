import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'

import express from 'express'

import { createApp } from '#server/app.js'
import { loadConfig } from '#server/config.js'
import { startHttpServer, stopHttpServer } from '#server/http/server.js'
import { createLogger } from '#server/logger.js'
import { startServices } from '#server/services.js'
import { createApiAgent } from './api.js'
import { createTestDatabase } from './database.js'
import { createResponseValidator } from './openapi.js'

/** Creates a database, a temporary directory and the environment variables that point to them. */
export async function createTestEnvironment () {
  const { database, databaseUrl, drop } = await createTestDatabase()
  const directory = await mkdtemp(path.join(os.tmpdir(), 'aircheck-test-'))
  const variables = {
    DATABASE_URL: databaseUrl,
    AUTH_USERNAME: randomUUID(),
    AUTH_PASSWORD: randomUUID(),
    HOST: '127.0.0.1',
    PORT: '0',
    PLAYLIST_URL: path.join(directory, 'playlist.m3u'),
    GUIDE_URL: path.join(directory, 'guide.xml'),
    RECORDINGS_DIRECTORY: path.join(directory, 'recordings')
  }

  async function remove () {
    await drop()
    await rm(directory, { recursive: true, force: true })
  }

  return { variables, database, remove }
}

/**
 * Starts the whole server in this process. No import runs until a test requests one.
 * `stop` removes the data, and rejects when a response did not match openapi.yaml.
 * @param {{ config?: object, timeouts?: object }} [overrides]
 */
export async function startTestServer ({ config, timeouts } = {}) {
  const { variables, database, remove } = await createTestEnvironment()
  const violations = []
  const logLines = []
  const destination = { write: (line) => logLines.push(line) }
  const logger = createLogger({ level: 'debug', destination })
  const server = { config: loadConfig(variables), database, logLines, restart, stop }
  let httpServer

  async function start (configOverrides) {
    server.config = { ...server.config, ...configOverrides }
    server.services = await startServices({ config: server.config, logger, timeouts })
    const app = express()
      .use(createResponseValidator((violation) => violations.push(violation)))
      .use(createApp(server.services))
    httpServer = await startHttpServer(app, server.config)
    server.origin = `http://127.0.0.1:${httpServer.address().port}`
    server.api = createApiAgent(server.origin, server.config)
  }

  async function shutDown () {
    await stopHttpServer(httpServer)
    await server.services.stop()
  }

  async function restart (configOverrides) {
    await shutDown()
    await start(configOverrides)
  }

  async function stop () {
    await shutDown()
    await remove()
    assert.deepEqual(violations, [], `Responses violate openapi.yaml: ${violations.join('; ')}`)
  }

  try {
    await start(config)
  } catch (error) {
    await remove()
    throw error
  }
  return server
}

/** Starts a test server that stops when the test ends. */
export async function startServerForTest (testContext, overrides) {
  const server = await startTestServer(overrides)
  testContext.after(() => server.stop())
  return server
}
