import pLimit from 'p-limit'

/**
 * Creates a function that runs commands one at a time, in order. When one finds Kodi unreachable,
 * those waiting behind it fail too, so that old taps are not replayed after a reconnection.
 */
export function createCommandQueue () {
  const runExclusively = pLimit(1)
  let lastConnectionError = null

  return function enqueueCommand (runCommand) {
    const errorWhenEnqueued = lastConnectionError
    return runExclusively(async () => {
      if (lastConnectionError !== errorWhenEnqueued) throw lastConnectionError
      try {
        return await runCommand()
      } catch (error) {
        if (error.code === 'unreachable') lastConnectionError = error
        throw error
      }
    })
  }
}
