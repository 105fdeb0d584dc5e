import { callMethod } from '#app/api/kodi/rpc.js'
import { WINDOW_IDS } from '#app/api/kodi/window-ids.js'
import { client, waitForStatus } from './helpers/client.js'
import { KODI_CONNECTION } from './helpers/environment.js'

const isKeyboardOpen = ({ windowId }) => windowId === WINDOW_IDS.keyboard

test('sending text submits the open keyboard', async () => {
  const params = { window: 'virtualkeyboard' }
  await callMethod(KODI_CONNECTION, { method: 'GUI.ActivateWindow', params })
  await waitForStatus(isKeyboardOpen)

  await client.sendText('Nëws')

  await expect(waitForStatus((status) => !isKeyboardOpen(status))).resolves.toBeTruthy()
})
