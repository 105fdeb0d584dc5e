import { mkdir, open, readdir, realpath, rm, rmdir, stat, truncate } from 'node:fs/promises'
import path from 'node:path'

import pLimit from 'p-limit'

import { PACKET_SIZE_BYTES } from '#server/tuners/packet-buffer.js'
import {
  buildFileNames, chooseUnusedFileName, findEquivalentName, getThumbnailPath
} from './file-names.js'

// Creation and deletion each list a directory and then act on that listing.
const runSerially = pLimit(1)

/**
 * Creates the file of a new recording, and never overwrites one.
 * @returns {Promise<{ fileHandle: import('node:fs/promises').FileHandle, relativePath: string }>}
 */
export function createRecordingFile (recordingsDirectory, recording) {
  return runSerially(async () => {
    const names = buildFileNames(recording)
    const existingDirectoryNames = await listOrCreateDirectory(recordingsDirectory)
    const directoryName =
      findEquivalentName(names.directoryName, existingDirectoryNames) ?? names.directoryName
    const directory = path.join(recordingsDirectory, directoryName)
    const fileName = chooseUnusedFileName(names.baseName, await listOrCreateDirectory(directory))

    const fileHandle = await open(path.join(directory, fileName), 'wx')
    return { fileHandle, relativePath: `${directoryName}/${fileName}` }
  })
}

/** Opens a file for appending, without the incomplete packet that a crash can leave at its end. */
export async function reopenRecordingFile (recordingsDirectory, relativePath) {
  const filePath = path.join(recordingsDirectory, relativePath)
  const { size } = await stat(filePath)
  await truncate(filePath, size - (size % PACKET_SIZE_BYTES))
  return open(filePath, 'a')
}

/** Returns the file's `fs.Stats`, or null if it does not exist. Rejects on any other error. */
export async function statRecordingFile (recordingsDirectory, relativePath) {
  if (!relativePath) return null
  return stat(path.join(recordingsDirectory, relativePath)).catch(ignoreMissingPath)
}

/**
 * Deletes a video, its thumbnail and, if that leaves it empty, their directory. Rejects a path
 * that leaves `recordingsDirectory`, also through a symbolic link.
 */
export function deleteRecordingFiles (recordingsDirectory, relativePath) {
  return runSerially(async () => {
    const rootDirectory = await realpath(recordingsDirectory)
    const filePath = path.join(rootDirectory, relativePath)
    const directory = await realpath(path.dirname(filePath)).catch(ignoreMissingPath)
    if (!directory) return
    if (!path.join(directory, path.sep).startsWith(path.join(rootDirectory, path.sep))) {
      throw new Error(`relativePath "${relativePath}" resolves outside RECORDINGS_DIRECTORY`)
    }

    await rm(filePath, { force: true })
    await rm(getThumbnailPath(filePath), { force: true })
    const remainingNames = await readdir(directory)
    if (remainingNames.length === 0 && directory !== rootDirectory) await rmdir(directory)
  })
}

// A recursive mkdir would report a full or read-only disk as ENOENT, and would recreate the whole
// path of an unmounted disk on the system disk.
async function listOrCreateDirectory (directory) {
  const names = await readdir(directory).catch(ignoreMissingPath)
  if (names) return names
  await mkdir(directory)
  return []
}

function ignoreMissingPath (error) {
  if (error.code === 'ENOENT') return null
  throw error
}
