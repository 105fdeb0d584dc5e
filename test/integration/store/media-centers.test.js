import { castToMediaCenter } from '#app/store/kodi-cast.js'
import { sendKodiCommand } from '#app/store/kodi-commands.js'
import { selectPlayingCast } from '#app/store/kodi-now-playing.js'
import { connectMediaCenter, selectCurrentMediaCenter, selectKodiStatus } from '#app/store/kodi.js'
import {
  deleteMediaCenter, saveMediaCenter, selectMediaCenters
} from '#app/store/media-centers.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { startFakeKodi } from '#test/helpers/fake-kodi.js'
import { createTestStore } from '#test/helpers/store.js'

let deviceAdapters
let store

beforeEach(async () => {
  deviceAdapters = createStandInAdapters()
  store = await createTestStore(deviceAdapters)
})

async function addMediaCenter (fields) {
  const { connection } = await startFakeKodi()
  await store.dispatch(saveMediaCenter({ name: 'Living room', ...connection, ...fields }))
  return selectMediaCenters(store.getState()).at(-1)
}

const listDefaultFlags = () => selectMediaCenters(store.getState()).map((host) => host.isDefault)
const pollStatus = () => sendKodiCommand((client) => client.getStatus())

test('the first media center becomes the default', async () => {
  await addMediaCenter()
  await addMediaCenter()

  expect(listDefaultFlags()).toEqual([true, false])
})

test('a new default replaces the previous one', async () => {
  await addMediaCenter()
  await addMediaCenter({ isDefault: true })

  expect(listDefaultFlags()).toEqual([false, true])
})

test('deleting the default makes the remaining media center the default', async () => {
  const { id } = await addMediaCenter()
  await addMediaCenter()

  await store.dispatch(deleteMediaCenter(id))

  expect(listDefaultFlags()).toEqual([true])
})

test('deleting a media center deletes its password', async () => {
  const { id } = await addMediaCenter()

  await store.dispatch(deleteMediaCenter(id))

  expect(await deviceAdapters.secureStorage.getPassword(id)).toBeNull()
})

test('a cast points the remote at its media center', async () => {
  await addMediaCenter()
  const bedroom = await addMediaCenter({ name: 'Bedroom' })

  await store.dispatch(castToMediaCenter(bedroom, { url: 'smb://nas/tv/a.ts', title: 'News' }))

  expect(selectCurrentMediaCenter(store.getState()).name).toBe('Bedroom')
})

test('the title of a cast is known after a restart', async () => {
  const mediaCenter = await addMediaCenter()
  await store.dispatch(castToMediaCenter(mediaCenter, { url: 'rtsp://nas/stream', title: 'News' }))

  const restartedStore = await createTestStore(deviceAdapters)
  await restartedStore.dispatch(pollStatus())

  expect(selectPlayingCast(restartedStore.getState()).title).toBe('News')
})

test('ignores a status that arrives after a switch to another media center', async () => {
  await addMediaCenter()
  const bedroom = await addMediaCenter({ name: 'Bedroom' })

  const poll = store.dispatch(pollStatus())
  store.dispatch(connectMediaCenter(bedroom.id))
  await poll

  expect(selectKodiStatus(store.getState())).toBeNull()
})

test('an unchanged status notifies no subscriber', async () => {
  await addMediaCenter()
  await store.dispatch(pollStatus())
  const subscriber = jest.fn()
  store.subscribe(subscriber)

  await store.dispatch(pollStatus())

  expect(subscriber).not.toHaveBeenCalled()
})
