import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { mapUncPath } from '#app/playback/share-urls.js'
import { SHARE_DIRECTORY, SHARE_UNC_PATH } from './environment.js'

/** Returns the URL that the app derives for `fileName` on the share. */
export function getShareUrl (fileName) {
  return mapUncPath(`${SHARE_UNC_PATH}\\${fileName}`, [])
}

/** Writes 5 minutes of MPEG-TS with English and German audio, and resolves with its URL. */
export async function createSharedVideo (fileName) {
  await promisify(execFile)('ffmpeg', [
    '-loglevel', 'error', '-y',
    '-f', 'lavfi', '-i', 'testsrc=size=160x90:rate=25',
    '-f', 'lavfi', '-i', 'sine',
    '-map', '0', '-map', '1', '-map', '1',
    '-metadata:s:a:0', 'language=eng', '-metadata:s:a:1', 'language=ger',
    '-threads', '1', '-c:v', 'mpeg2video', '-c:a', 'mp2', '-b:a', '64k',
    '-t', '300', '-fs', '50M',
    join(SHARE_DIRECTORY, fileName)
  ])
  return getShareUrl(fileName)
}
