import { randomBytes } from 'node:crypto'
import path from 'node:path'

import { addDays } from 'date-fns'

import { DEMO_CHANNELS } from '#dev/demo-data/channels.js'
import { buildDemoPrograms, GUIDE_DAY_COUNT } from '#dev/demo-data/programs.js'
import { createFakeArgus } from '#dev/fake-argus/fake-argus.js'
import { createFakeKodi } from '#dev/fake-kodi/fake-kodi.js'
import { createFakeTuner } from '#dev/fake-tuner/fake-tuner.js'
import { KODI_LOGIN } from '#dev/logins.js'
import { BUILD_DIRECTORY } from '#dev/paths.js'
import { startAircheckServer } from './aircheck-server.js'
import { serveWithCors } from './serve-with-cors.js'

/**
 * Starts the fakes and the real server, which has the demo channels and guide but no schedules
 * or recordings. A service that `ports` omits gets an ephemeral port. The guide reaches at most
 * `guideDayCount` days ahead; its import takes most of the start-up time.
 */
export async function startStack ({
  databaseName = `aircheck_test_${randomBytes(8).toString('hex')}`,
  ports = {},
  tunerCount = 3,
  guideDayCount = GUIDE_DAY_COUNT
} = {}) {
  const now = new Date()
  const programs = buildDemoPrograms(now).filter(({ start }) => start < addDays(now, guideDayCount))
  const lineup = { channels: DEMO_CHANNELS, programs }
  const fakes = {
    tuner: await serveWithCors(createFakeTuner(lineup), ports.tuner),
    kodi: await serveWithCors(createFakeKodi({ login: KODI_LOGIN }), ports.kodi),
    secondKodi: await serveWithCors(createFakeKodi({ login: KODI_LOGIN }), ports.secondKodi),
    argus: await serveWithCors(createFakeArgus(), ports.argus)
  }
  const server = await startAircheckServer({
    databaseName,
    recordingsDirectory: path.join(BUILD_DIRECTORY, 'recordings', databaseName),
    tuner: fakes.tuner,
    tunerCount,
    port: ports.server
  })

  async function stop () {
    await server.stop()
    await Promise.all(Object.values(fakes).map((fake) => fake.close()))
  }

  return { ...fakes, server, stop }
}
