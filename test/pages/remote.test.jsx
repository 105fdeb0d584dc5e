import { fireEvent, screen } from '@testing-library/react-native'

import { WINDOW_IDS } from '#app/api/kodi/window-ids.js'
import { paths } from '#app/navigation/paths.js'
import { buildKodiStatus, mockKodiClient } from '#test/helpers/mock-kodi-client.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'
import { getButton, pressButton } from '#test/helpers/screen.js'
import { buildMediaCenter } from '#test/helpers/settings.js'

const TRACKS = {
  audioTracks: [{ index: 0, language: 'eng', name: '' }, { index: 1, language: 'deu', name: '' }],
  audioIndex: 0,
  subtitleTracks: [{ index: 0, language: 'fre', name: '' }],
  subtitleIndex: null
}

async function renderRemote (statusOverrides) {
  const kodi = mockKodiClient(buildKodiStatus(statusOverrides))
  const settings = { mediaCenters: [buildMediaCenter()] }
  return { kodi, ...(await renderApp({ path: paths.remote, settings })) }
}

async function sendText (user, text) {
  await pressButton('Type on the TV')
  await user.paste(screen.getByLabelText('Text to send'), text)
  await pressButton('Send')
}

test.each([
  ['Up', 'pressKey', ['up']],
  ['Down', 'pressKey', ['down']],
  ['Left', 'pressKey', ['left']],
  ['Right', 'pressKey', ['right']],
  ['OK', 'pressKey', ['select']],
  ['Back', 'pressKey', ['back']],
  ['Home', 'pressKey', ['home']],
  ['Info', 'pressKey', ['info']],
  ['Menu', 'pressKey', ['contextMenu']],
  ['Pause', 'setPaused', [true]],
  ['Stop', 'stopPlayback', []],
  ['Rewind 30 seconds', 'seekBy', [-30]],
  ['Forward 30 seconds', 'seekBy', [30]],
  ['Volume up', 'changeVolume', [5]],
  ['Volume down', 'changeVolume', [-5]],
  ['Mute', 'setMuted', [true]],
  ['Return to the video', 'enterFullscreen', []]
])('%s calls %s with %j', async (label, commandName, expectedArguments) => {
  const { kodi } = await renderRemote()

  await pressButton(label)

  expect(kodi[commandName].mock.calls).toEqual([expectedArguments])
})

test('a held arrow repeats until it is released', async () => {
  const { kodi } = await renderRemote()

  fireEvent(getButton('Down'), 'longPress')
  await advanceTime(500)
  fireEvent(getButton('Down'), 'pressOut')
  await advanceTime(500)

  expect(kodi.pressKey).toHaveBeenCalledTimes(1)
  expect(kodi.repeatKey).toHaveBeenCalledTimes(4)
})

test('the increment action of the seek bar moves forward a minute', async () => {
  const { kodi } = await renderRemote()

  const event = { nativeEvent: { actionName: 'increment' } }
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', event)
  await advanceTime(0)

  expect(kodi.seekBy).toHaveBeenCalledWith(60)
})

test('seeking is disabled when Kodi cannot seek', async () => {
  await renderRemote({ player: { canSeek: false } })

  expect(screen.getByRole('slider')).toBeDisabled()
  expect(getButton('Rewind 30 seconds')).toBeDisabled()
  expect(getButton('Forward 30 seconds')).toBeDisabled()
})

test.each([
  ['French', 'setSubtitleTrack', 0],
  ['Off', 'setSubtitleTrack', null],
  ['German', 'setAudioTrack', 1]
])('the track %s calls %s with index %s', async (name, commandName, index) => {
  const { kodi, user } = await renderRemote()
  kodi.listTracks.mockResolvedValue(TRACKS)

  await pressButton('Subtitles and audio')
  await user.press(await screen.findByRole('radio', { name }))

  expect(kodi[commandName]).toHaveBeenCalledWith({ playerId: 1, index })
})

test('sends typed text', async () => {
  const { kodi, user } = await renderRemote()

  await sendText(user, 'Nëws')

  expect(kodi.sendText).toHaveBeenCalledWith('Nëws')
})

test.each([
  ['keyboard', ''],
  ['fullscreenVideo', 'News']
])('after sending to the %s window the text field holds %j', async (windowName, expectedText) => {
  const { user } = await renderRemote({ windowId: WINDOW_IDS[windowName] })
  await sendText(user, 'News')

  await pressButton('Type on the TV')

  expect(screen.getByLabelText('Text to send')).toHaveDisplayValue(expectedText)
})

test('keeps typed text that could not be sent', async () => {
  const { kodi, user } = await renderRemote()
  kodi.sendText.mockRejectedValue(new Error('Media center not reachable'))

  await sendText(user, 'News')

  expect(await screen.findByText('Media center not reachable')).toBeOnTheScreen()
  expect(screen.getByLabelText('Text to send')).toHaveDisplayValue('News')
})

test('shows the error of a refused command', async () => {
  const { kodi } = await renderRemote()
  kodi.setPaused.mockRejectedValue(new Error('The media center refused the command'))

  await pressButton('Pause')

  expect(await screen.findByText('The media center refused the command')).toBeOnTheScreen()
})

test('the now-playing bar of another tab opens the remote', async () => {
  const { navigate, getPathname } = await renderRemote()
  await navigate(paths.recordings)

  await pressButton('Now playing: a.ts')

  expect(getPathname()).toBe(paths.remote)
})
