import { createKodiClient } from '#app/api/kodi/client.js'
import { createFakeKodi } from '#dev/fake-kodi/fake-kodi.js'
import { KODI_LOGIN } from '#dev/logins.js'
import { serveDuringTest } from './serve-during-test.js'

/** Serves a fake Kodi until the test ends. Resolves with it, its `connection` and a `client`. */
export async function startFakeKodi ({ version } = {}) {
  const kodi = createFakeKodi({ version, login: KODI_LOGIN })
  const connection = { ...await serveDuringTest(kodi.app), ...KODI_LOGIN }
  return { kodi, connection, client: createKodiClient(connection) }
}
