import { startFakeKodi } from '#test/helpers/fake-kodi.js'

test.each([
  ['up', 'Input.Up'],
  ['down', 'Input.Down'],
  ['left', 'Input.Left'],
  ['right', 'Input.Right'],
  ['select', 'Input.Select'],
  ['back', 'Input.Back'],
  ['home', 'Input.Home'],
  ['info', 'Input.Info'],
  ['contextMenu', 'Input.ContextMenu']
])('the %s key sends %s in a menu', async (keyName, expectedMethod) => {
  const { kodi, client } = await startFakeKodi()

  await client.pressKey(keyName)

  expect(kodi.listCalls(expectedMethod)).toHaveLength(1)
})

test.each([
  ['up', 'bigstepforward'],
  ['down', 'bigstepback'],
  ['left', 'stepback'],
  ['right', 'stepforward'],
  ['select', 'osd']
])('the %s key sends the action %s during fullscreen video', async (keyName, action) => {
  const { kodi, client } = await startFakeKodi()
  kodi.startPlayback({ file: 'smb://nas/tv/a.ts' })

  await client.pressKey(keyName)

  expect(kodi.listCalls('Input.ExecuteAction')).toMatchObject([{ params: { action } }])
})

test('the key after select navigates the menu that select has opened', async () => {
  const { kodi, client } = await startFakeKodi()
  kodi.startPlayback({ file: 'smb://nas/tv/a.ts' })

  await Promise.all([client.pressKey('select'), client.pressKey('right')])

  expect(kodi.listCalls('Input.Right')).toHaveLength(1)
})

test('a held arrow repeats in a menu', async () => {
  const { kodi, client } = await startFakeKodi()

  await client.repeatKey('down')

  expect(kodi.listCalls('Input.Down')).toHaveLength(1)
})

test('a held arrow does not skip through a video that started after the last poll', async () => {
  const { kodi, client } = await startFakeKodi()
  await client.getStatus()
  kodi.startPlayback({ file: 'smb://nas/tv/a.ts' })

  await client.repeatKey('up')

  expect(kodi.listCalls('Input.ExecuteAction')).toEqual([])
})

test('drops the keys that wait behind a lost connection', async () => {
  const { kodi, client } = await startFakeKodi()
  kodi.switches.isConnectionDropped = true

  await Promise.allSettled([client.pressKey('back'), client.pressKey('home')])

  expect(kodi.listCalls('Input.Home')).toEqual([])
})

test('sends keys again after a lost connection', async () => {
  const { kodi, client } = await startFakeKodi()
  kodi.switches.isConnectionDropped = true
  await expect(client.pressKey('back')).rejects.toThrow('not reachable')
  kodi.switches.isConnectionDropped = false

  await client.pressKey('home')

  expect(kodi.listCalls('Input.Home')).toHaveLength(1)
})
