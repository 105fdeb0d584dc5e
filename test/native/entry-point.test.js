import './helpers/notifee-module.js'

import { readFileSync } from 'node:fs'
import { AppRegistry, NativeModules } from 'react-native'

import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { runHeadlessTask } from './helpers/headless-tasks.js'

jest.mock('#app/app.jsx', () => ({ App: () => null }))
jest.mock('react-native-nitro-modules', () => ({}))
NativeModules.RNLocalize = {}
NativeModules.RNBackgroundFetch = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  finish: jest.fn()
}

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
require('../../index.js')
const [componentName, getRoot] = registerComponent.mock.lastCall

test('registers the component that MainActivity renders', () => {
  const source = readFileSync('android/app/src/main/java/app/aircheck/MainActivity.kt', 'utf8')

  expect(source).toContain(`getMainComponentName(): String = "${componentName}"`)
})

test('passes the app an adapter for each stand-in', () => {
  const Root = getRoot()

  const adapterNames = Object.keys(Root().props.deviceAdapters)

  expect(adapterNames.sort()).toEqual(Object.keys(createStandInAdapters()).sort())
})

test('completes the headless poll without a React tree', async () => {
  await runHeadlessTask('BackgroundFetch', { taskId: 'job', timeout: false })

  expect(NativeModules.RNBackgroundFetch.finish).toHaveBeenCalledWith('job')
})
