import { addMinutes } from 'date-fns'

import { createArgusClient } from '#app/api/argus/client.js'
import { createFakeArgus } from '#dev/fake-argus/fake-argus.js'
import { listenOnLoopback } from '#dev/listen.js'

/** Starts the fake ARGUS TV server on a clock that stands at `now` until `advanceClock`. */
export async function startFakeArgus ({ timeZone, now = new Date() } = {}) {
  let currentTime = new Date(now)
  const fake = createFakeArgus({ timeZone, getNow: () => currentTime })
  const { host, port, close } = await listenOnLoopback(fake.app)
  const connection = { host, port }

  return {
    ...fake,
    connection,
    client: createArgusClient(connection),
    stop: close,
    listRequests: (urlPart) => fake.requests.filter(({ url }) => url.includes(urlPart)),
    advanceClock ({ minutes }) {
      currentTime = addMinutes(currentTime, minutes)
    }
  }
}
