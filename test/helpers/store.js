import express from 'express'

import { createStore } from '#app/store/create-store.js'
import { serverApi } from '#app/store/server-api.js'
import { saveServer } from '#app/store/servers.js'
import { listenOnLoopback } from '#dev/listen.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'

const cleanupCallbacks = []

afterEach(async () => {
  for (const callback of cleanupCallbacks.splice(0)) await callback()
})

/** Creates a store whose cache timers are cleared after the test. */
export async function createTestStore (deviceAdapters = createStandInAdapters()) {
  const store = await createStore(deviceAdapters)
  cleanupCallbacks.push(() => store.dispatch(serverApi.util.resetApiState()))
  return store
}

/** Saves a server in `store` that answers with the routes added to the returned `router`. */
export async function addStubServer (store, fields) {
  const router = express.Router()
  const { host, port, close } = await listenOnLoopback(express().use('/api/v1', router))
  cleanupCallbacks.push(close)

  const server = { name: 'Home', kind: 'aircheck', host, port, username: '', ...fields }
  return { router, serverId: await store.dispatch(saveServer(server)) }
}

/** Sends the request of a query endpoint, even when its data is cached. */
export function runQuery (store, endpoint, args) {
  return store.dispatch(endpoint.initiate(args, { forceRefetch: true }))
}
