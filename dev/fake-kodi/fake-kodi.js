import express from 'express'

import { APPLICATION_METHODS } from './application-methods.js'
import { GUI_METHODS } from './gui-methods.js'
import { PLAYER_METHODS } from './player-methods.js'
import { RpcError } from './rpc-error.js'
import { createState, getPlayback, startPlayback, WINDOWS } from './state.js'

const METHODS = { ...APPLICATION_METHODS, ...GUI_METHODS, ...PLAYER_METHODS }

/**
 * Creates a stand-in for Kodi's JSON-RPC interface. `npm run test:kodi` compares it with real
 * Kodi 20; the differences of the older versions come from Kodi's source code.
 * @param {{ version?: 12 | 13 | 17 | 20, login: { username: string, password: string } }} options
 */
export function createFakeKodi ({ version = 20, login }) {
  const switches = {
    version,
    isConnectionDropped: false,
    isFileMissing: false,
    isLoginRejected: false
  }
  const state = createState()
  const requestBodies = []

  const app = express()
  app.post('/jsonrpc', express.json(), (request, response) => {
    const { body } = request
    requestBodies.push(body)
    if (switches.isConnectionDropped) return request.socket.destroy()
    if (switches.isLoginRejected || !hasLogin(request, login)) return response.status(401).end()
    if (!request.is('json')) return response.status(415).end()

    const answerCall = (call) => executeCall(call, { state, switches })
    response.json(Array.isArray(body) ? body.map(answerCall) : answerCall(body))
  })

  return {
    app,
    switches,
    state,
    /** One element per HTTP request: a call, or an array of calls for a batch. */
    requestBodies,
    listCalls: (method) => requestBodies.flat().filter((call) => call.method === method),
    getPlayback: () => getPlayback(state),
    startPlayback: (playback) => startPlayback(state, playback),
    openKeyboard () {
      state.dialog = WINDOWS.keyboard
    }
  }
}

function hasLogin (request, { username, password }) {
  const credentials = Buffer.from(`${username}:${password}`).toString('base64')
  return request.get('Authorization') === `Basic ${credentials}`
}

function executeCall ({ id, method, params = {} }, kodi) {
  try {
    if (!Object.hasOwn(METHODS, method)) throw new RpcError('methodNotFound')
    return { id, jsonrpc: '2.0', result: METHODS[method](params, kodi) }
  } catch (error) {
    if (!(error instanceof RpcError)) throw error
    return { id, jsonrpc: '2.0', error: { code: error.code, message: error.message } }
  }
}
