/** The Kodi under test. The suite controls its playback and volume. */
export const KODI_CONNECTION = {
  host: readVariable('KODI_HOST'),
  port: Number(readVariable('KODI_PORT')),
  username: process.env.KODI_USERNAME,
  password: process.env.KODI_PASSWORD
}

/** A directory that the suite writes to, and the share through which Kodi reads it. */
export const SHARE_DIRECTORY = readVariable('KODI_SHARE_DIRECTORY')
export const SHARE_UNC_PATH = readVariable('KODI_SHARE_UNC_PATH')

function readVariable (name) {
  const value = process.env[name]
  if (!value) throw new Error(`${name} is not set. Run: sudo .ci/start-kodi.sh npm run test:kodi`)
  return value
}
