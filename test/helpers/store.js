import express from 'express'

import { createStore } from '#app/store/create-store.js'
import { serverApi } from '#app/store/server-api.js'
import { saveServer } from '#app/store/servers.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { serveDuringTest } from './serve-during-test.js'

const stores = []

afterEach(() => {
  for (const store of stores.splice(0)) store.dispatch(serverApi.util.resetApiState())
})

/** Creates a store whose cache timers are cleared after the test. */
export async function createTestStore (deviceAdapters = createStandInAdapters()) {
  const store = await createStore(deviceAdapters)
  stores.push(store)
  return store
}

/** Saves a server in `store` that answers with the routes added to the returned `router`. */
export async function addStubServer (store, fields) {
  const router = express.Router()
  const { host, port } = await serveDuringTest(express().use('/api/v1', router))
  const server = { name: 'Home', kind: 'aircheck', host, port, username: '', ...fields }
  return { router, serverId: await store.dispatch(saveServer(server)) }
}

/** Sends the request of a query endpoint, even when its data is cached. */
export function runQuery (store, endpoint, args) {
  return store.dispatch(endpoint.initiate(args, { forceRefetch: true }))
}
