import { copyFile, link, mkdir, readdir } from 'node:fs/promises'
import path from 'node:path'

import { encodeVideoFile } from '#dev/media/videos.js'
import { getStillPath } from '#dev/paths.js'
import {
  buildFileNames, chooseUnusedFileName, getThumbnailPath
} from '#server/recordings/file-names.js'

/** Creates a playable video of the full duration and its thumbnail. Resolves with relativePath. */
export async function createRecordingFiles (recordingsDirectory, recording) {
  const relativePath = recording.relativePath ?? await choosePath(recordingsDirectory, recording)
  const videoPath = path.join(recordingsDirectory, relativePath)

  await mkdir(path.dirname(videoPath), { recursive: true })
  await link(await encodeVideoFile(recording), videoPath)
  await copyFile(getStillPath(recording.still), getThumbnailPath(videoPath))
  return relativePath
}

async function choosePath (recordingsDirectory, recording) {
  const names = buildFileNames({ ...recording, programStart: recording.start })
  const directory = path.join(recordingsDirectory, names.directoryName)
  await mkdir(directory, { recursive: true })
  return `${names.directoryName}/${chooseUnusedFileName(names.baseName, await readdir(directory))}`
}
