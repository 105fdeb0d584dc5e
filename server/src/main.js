import { once } from 'node:events'

import { assertAddressAvailable, startHttpServer, stopHttpServer } from '#server/http/server.js'
import { createApp } from './app.js'
import { loadConfig } from './config.js'
import { createLogger } from './logger.js'
import { startServices } from './services.js'
import { describeStartupError } from './startup-errors.js'

const SHUTDOWN_TIMEOUT_MS = 20_000

const logger = createLogger({ level: 'info' })

function exitWithError (error) {
  const description = describeStartupError(error)
  if (description) logger.fatal(description)
  else logger.fatal({ err: error }, 'Server failed')
  process.exit(1)
}

// Node's own report would print every property of the error, and those can hold secrets.
process.on('uncaughtException', exitWithError)

const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')])
const config = loadConfig(process.env)
logger.level = config.logLevel

// A second instance must fail before it resumes the recordings of the first.
await assertAddressAvailable(config)
const services = await startServices({ config, logger })
const server = await startHttpServer(createApp(services), config)
logger.info({ host: config.host, port: server.address().port }, 'Server listening')
services.importer.start()

const [signal] = await stopSignal
logger.info({ signal }, 'Server stopping')
setTimeout(() => {
  exitWithError(new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`))
}, SHUTDOWN_TIMEOUT_MS).unref()
await stopHttpServer(server)
await services.stop()
