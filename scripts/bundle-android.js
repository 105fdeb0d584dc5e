// Bundles and compiles the JavaScript as Gradle's release build does, without the Android SDK.
import { execFileSync } from 'node:child_process'
import { mkdirSync, rmSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'build/android'
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'index.android.js')
const BYTECODE_PATH = path.join(OUTPUT_DIRECTORY, 'index.android.bundle')
const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe'
}

process.chdir(path.dirname(import.meta.dirname))
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })

execFileSync(process.execPath, [
  'node_modules/react-native/cli.js', 'bundle',
  '--platform', 'android',
  '--dev', 'false',
  '--minify', 'false',
  '--entry-file', 'index.js',
  '--bundle-output', BUNDLE_PATH,
  '--sourcemap-output', `${BUNDLE_PATH}.map`,
  '--assets-dest', path.join(OUTPUT_DIRECTORY, 'res')
], { stdio: 'inherit' })

execFileSync(
  HERMESC_PATHS[process.platform],
  ['-O', '-w', '-emit-binary', '-out', BYTECODE_PATH, BUNDLE_PATH],
  { stdio: 'inherit' }
)

const sizeMegabytes = statSync(BYTECODE_PATH).size / 1e6
console.log(`Wrote ${BYTECODE_PATH} (${sizeMegabytes.toFixed(1)} MB of Hermes bytecode)`)
