/** Stands in for background polling or the foreground service and records each call in `calls`. */
export function createService () {
  const service = {
    calls: [],
    /** The argument of `start` while the service runs, otherwise null. */
    activeOptions: null,

    async start (options) {
      service.calls.push({ method: 'start', options })
      service.activeOptions = options
    },

    async stop () {
      service.calls.push({ method: 'stop' })
      service.activeOptions = null
    }
  }
  return service
}
