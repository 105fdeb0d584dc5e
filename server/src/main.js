import { startHttpServer, stopHttpServer } from '#server/http/server.js'
import { createApp } from './app.js'
import { ConfigError, loadConfig } from './config.js'
import { createLogger } from './logger.js'
import { checkPrerequisites } from './prerequisites.js'
import { startServices } from './services.js'

const SHUTDOWN_TIMEOUT_MS = 20_000

// When the log is a file on a full disk, its lines are dropped. pino's own destination would
// throw, and then block the process while it retries.
process.stdout.on('error', () => null)
const logger = createLogger({ level: 'info', destination: process.stdout })

function exitWithError (error) {
  if (error instanceof ConfigError) logger.fatal(error.message)
  else logger.fatal({ err: error }, 'Server failed')
  process.exit(1)
}

async function startServer () {
  const config = loadConfig(process.env)
  logger.level = config.logLevel

  await checkPrerequisites({ config, logger })
  const services = await startServices({ config, logger })
  const httpServer = await startHttpServer(createApp(services), config)
  logger.info({ host: config.host, port: httpServer.address().port }, 'Server listening')
  services.importer.start()
  return { services, httpServer }
}

async function stopServer ({ services, httpServer }) {
  const timeoutError = new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)
  setTimeout(() => exitWithError(timeoutError), SHUTDOWN_TIMEOUT_MS).unref()

  await stopHttpServer(httpServer)
  await services.stop()
}

// Node's own report would print every property of the error, and those can hold secrets.
process.on('uncaughtException', exitWithError)

// The listeners stay, because Ctrl-C under `npm start` delivers the signal twice.
const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
const server = await startServer().catch(exitWithError)
const signal = await stopSignal
logger.info({ signal }, 'Server stopping')
await stopServer(server)
