import { listenOnLoopback } from '#dev/listen.js'

/** Resolves with a loopback port on which nothing listens. */
export async function findClosedPort () {
  const { port, close } = await listenOnLoopback()
  await close()
  return port
}
