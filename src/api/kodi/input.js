import { callMethod } from './rpc.js'
import { WINDOW_IDS } from './window-ids.js'

// During fullscreen video Kodi ignores the navigation methods. `fullscreenAction` does what the
// key of a physical remote does there.
const KEYS = {
  up: { method: 'Input.Up', fullscreenAction: 'bigstepforward' },
  down: { method: 'Input.Down', fullscreenAction: 'bigstepback' },
  left: { method: 'Input.Left', fullscreenAction: 'stepback' },
  right: { method: 'Input.Right', fullscreenAction: 'stepforward' },
  select: { method: 'Input.Select', fullscreenAction: 'osd' },
  contextMenu: { method: 'Input.ContextMenu', fullscreenAction: 'osd' },
  back: { method: 'Input.Back' },
  home: { method: 'Input.Home' },
  info: { method: 'Input.Info' }
}

/** @typedef {import('./client.js').KodiSession} KodiSession */

/**
 * @param {KodiSession} session
 * @param {keyof KEYS} keyName
 */
export async function pressKey ({ connection }, keyName) {
  const { method, fullscreenAction } = KEYS[keyName]
  // The window of the last poll will not do: the previous key may have opened the player's menu.
  if (fullscreenAction && await isFullscreenVideoFocused(connection)) {
    const params = { action: fullscreenAction }
    await callMethod(connection, { method: 'Input.ExecuteAction', params })
  } else {
    await callMethod(connection, { method })
  }
}

/**
 * Repeats a held key, except during fullscreen video: there an arrow skips up to 10 minutes, so
 * repeating it would end the video.
 * @param {KodiSession} session
 * @param {keyof KEYS} keyName
 */
export async function repeatKey ({ connection }, keyName) {
  if (await isFullscreenVideoFocused(connection)) return
  await callMethod(connection, { method: KEYS[keyName].method })
}

/**
 * Replaces the text of Kodi's open keyboard and submits it.
 * @param {KodiSession} session
 * @param {string} text
 */
export async function sendText ({ connection }, text) {
  await callMethod(connection, { method: 'Input.SendText', params: { text, done: true } })
}

async function isFullscreenVideoFocused (connection) {
  const params = { properties: ['currentwindow'] }
  const { currentwindow } = await callMethod(connection, { method: 'GUI.GetProperties', params })
  return currentwindow.id === WINDOW_IDS.fullscreenVideo
}
