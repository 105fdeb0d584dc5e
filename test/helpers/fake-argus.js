import { addMinutes } from 'date-fns'
import express from 'express'

import { createArgusClient } from '#app/api/argus/client.js'
import { createFakeArgus } from '#dev/fake-argus/fake-argus.js'
import { listenOnLoopback } from '#dev/listen.js'

/**
 * Starts the fake ARGUS TV server on a clock that stands at `now` until `advanceClock`.
 * A route added to the `overrides` router answers ahead of the fake.
 */
export async function startFakeArgus ({ timeZone, now = new Date() } = {}) {
  let currentTime = new Date(now)
  const fake = createFakeArgus({ timeZone, getNow: () => currentTime })
  const overrides = express.Router()
  const app = express().use('/ArgusTV', overrides).use(fake.app)
  const { host, port, close } = await listenOnLoopback(app)
  const connection = { host, port }

  return {
    ...fake,
    connection,
    overrides,
    client: createArgusClient(connection),
    stop: close,
    listRequests: (urlPart) => fake.requests.filter(({ url }) => url.includes(urlPart)),
    advanceClock ({ minutes }) {
      currentTime = addMinutes(currentTime, minutes)
    }
  }
}
