import BackgroundFetch from 'react-native-background-fetch'

import { getBackgroundPollMinutes } from '#app/alerts/alert-preferences.js'

/** Returns the adapter that has Android call `runPoll` periodically, also after a reboot. */
export function createBackgroundPolling (runPoll) {
  return {
    async start ({ intervalMinutes }) {
      const options = {
        minimumFetchInterval: getBackgroundPollMinutes(intervalMinutes),
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
        // Any other network type can wait for Internet access, which a LAN does not need.
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE
      }
      await BackgroundFetch.configure(
        options,
        (taskId) => runTask(taskId, runPoll),
        (taskId) => BackgroundFetch.finish(taskId)
      )
    },

    async stop () {
      await BackgroundFetch.stop()
    }
  }
}

/** Registers `runPoll` for the periods in which the app has no activity. */
export function registerHeadlessPoll (runPoll) {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) => {
    if (hasTimedOut) {
      BackgroundFetch.finish(taskId)
    } else {
      await runTask(taskId, runPoll)
    }
  })
}

async function runTask (taskId, runPoll) {
  try {
    await runPoll()
  } finally {
    BackgroundFetch.finish(taskId)
  }
}
