import cors from 'cors'
import express from 'express'

import { listenOnLoopback } from '#dev/listen.js'

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/

/**
 * Serves `service.app` to the browser preview, which unlike the phone needs CORS.
 * Resolves with `service`, extended by `host`, `port`, `origin` and `close`.
 */
export async function serveWithCors (service, port) {
  const app = express().use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }), service.app)
  return Object.assign(service, await listenOnLoopback(app, { port }))
}
