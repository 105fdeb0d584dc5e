// A React Native upgrade replaces these files with the template's, and a debug build still works.
import { readFileSync } from 'node:fs'

import { palette } from '#app/styles/palette.js'

const readSource = (relativePath) => readFileSync(`android/app/src/main/${relativePath}`, 'utf8')
const manifest = readSource('AndroidManifest.xml')

test('allows plain HTTP in release builds', () => {
  expect(manifest).toContain('android:usesCleartextTraffic="true"')
})

test('declares the foreground service type with its permission', () => {
  expect(manifest).toContain('android:foregroundServiceType="dataSync"')
  expect(manifest).toContain('android.permission.FOREGROUND_SERVICE_DATA_SYNC')
})

test.each([
  ['values', palette.gray50],
  ['values-night', palette.brown950]
])('the splash color in %s is the page background %s', (directory, expectedColor) => {
  const colors = readSource(`res/${directory}/colors.xml`)

  expect(colors).toContain(`<color name="background">${expectedColor}</color>`)
})
