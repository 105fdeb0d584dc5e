/** Stands in for the hardware back button. */
export function createBackButton () {
  const handlers = new Set()

  return {
    subscribe (handler) {
      handlers.add(handler)
      return () => { handlers.delete(handler) }
    },

    /** Calls the handlers, newest first. Returns false where Android would leave the app. */
    pressBack: () => [...handlers].reverse().some((handler) => handler())
  }
}
