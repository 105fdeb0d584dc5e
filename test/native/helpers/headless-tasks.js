import { AppRegistry } from 'react-native'

const taskProvidersByKey = new Map()

jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((taskKey, taskProvider) => {
  taskProvidersByKey.set(taskKey, taskProvider)
})

/** Starts a task that was registered after this module loaded, and returns its promise. */
export function runHeadlessTask (taskKey, taskData) {
  const task = taskProvidersByKey.get(taskKey)()
  return task(taskData)
}
