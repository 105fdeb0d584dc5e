import { createKodiClient } from '#app/api/kodi/client.js'
import { createFakeKodi } from '#dev/fake-kodi/fake-kodi.js'
import { listenOnLoopback } from '#dev/listen.js'
import { KODI_LOGIN } from '#dev/logins.js'

const closeCallbacks = []

afterEach(() => Promise.all(closeCallbacks.splice(0).map((close) => close())))

/** Serves a fake Kodi until the test ends. Resolves with it, its `connection` and a `client`. */
export async function startFakeKodi ({ version } = {}) {
  const kodi = createFakeKodi({ version, login: KODI_LOGIN })
  const { host, port, close } = await listenOnLoopback(kodi.app)
  closeCallbacks.push(close)

  const connection = { host, port, ...KODI_LOGIN }
  return { kodi, connection, client: createKodiClient(connection) }
}
