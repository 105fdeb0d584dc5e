import path from 'node:path'

import { getDefaultConfig, mergeConfig } from '@react-native/metro-config'

// Tests create and delete directories here, which crashes Metro's file watcher.
const OUTPUT_DIRECTORIES = ['build', 'screenshots', 'test-results']

function createDirectoryPattern (directory) {
  const escapedPath = path.join(import.meta.dirname, directory).replace(/\W/g, '\\$&')
  return new RegExp(`^${escapedPath}($|[/\\\\])`)
}

export default mergeConfig(getDefaultConfig(import.meta.dirname), {
  resolver: { blockList: OUTPUT_DIRECTORIES.map(createDirectoryPattern) }
})
