import { listenOnLoopback } from '#dev/listen.js'

const listeners = []

afterEach(() => Promise.all(listeners.splice(0).map((listener) => listener.close())))

/** Serves `requestHandler` until the Jest test ends. Resolves with its `host` and `port`. */
export async function serveDuringTest (requestHandler) {
  const listener = await listenOnLoopback(requestHandler)
  listeners.push(listener)
  return { host: listener.host, port: listener.port }
}
