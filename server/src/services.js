import { mkdir } from 'node:fs/promises'

import { createImporter } from '#server/imports/importer.js'
import { createLiveStreams } from '#server/live-streams/live-streams.js'
import { createRecorder } from '#server/recorder/recorder.js'
import { createKeepPolicies } from '#server/schedules/keep-policies.js'
import { createPlanStore } from '#server/schedules/plan-store.js'
import { createTunerPool } from '#server/tuners/tuner-pool.js'
import { createDatabase } from './database.js'
import { applyMigrations } from './migrations.js'

/**
 * Migrates the database, then starts planning and recording from the stored guide.
 * Imports begin when the caller runs `importer.start()`.
 * @param {object} options
 * @param {ReturnType<import('./config.js').loadConfig>} options.config
 * @param {import('pino').Logger} options.logger
 * @param {Record<string, number>} [options.timeouts] Overrides of the services' default timeouts.
 */
export async function startServices ({ config, logger, timeouts = {} }) {
  await mkdir(config.recordingsDirectory, { recursive: true })
  await applyMigrations({ databaseUrl: config.databaseUrl, logger })

  const database = createDatabase({ databaseUrl: config.databaseUrl, logger })
  const planStore = createPlanStore({ database, config, logger })
  const keepPolicies = createKeepPolicies({ database, config, logger, planStore })
  const importer = createImporter({ database, config, logger, planStore, timeouts })
  const tunerPool = createTunerPool({ config, logger, timeouts })
  const recorder = createRecorder({ database, config, logger, tunerPool, planStore, timeouts })
  const liveStreams = createLiveStreams({ database, logger, tunerPool, timeouts })

  await planStore.replan()
  await recorder.start()

  async function stop () {
    await importer.stop()
    liveStreams.stop()
    await recorder.stop()
    await tunerPool.stop()
    await planStore.stop()
    await keepPolicies.stop()
    await database.end()
  }

  return {
    config,
    logger,
    database,
    importer,
    planStore,
    keepPolicies,
    tunerPool,
    recorder,
    liveStreams,
    stop
  }
}
