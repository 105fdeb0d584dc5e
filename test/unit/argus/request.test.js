import { setImmediate } from 'node:timers/promises'

import { mapConcurrently } from '#app/api/argus/request.js'

const ITEMS = Array.from({ length: 100 }, (_, index) => index)

test('has at most 4 calls pending', async () => {
  const mapItem = jest.fn(() => new Promise(() => {}))

  mapConcurrently(ITEMS, mapItem)
  await setImmediate()

  expect(mapItem).toHaveBeenCalledTimes(4)
})

test('drops the queued items after a failure', async () => {
  const mapItem = jest.fn(async () => {
    await setImmediate()
    throw new Error('Request failed')
  })

  await expect(mapConcurrently(ITEMS, mapItem)).rejects.toThrow('Request failed')
  await setImmediate()
  const callCount = mapItem.mock.calls.length
  await setImmediate()

  expect(mapItem).toHaveBeenCalledTimes(callCount)
  expect(callCount).toBeLessThan(ITEMS.length)
})

test('maps every item in order while the timers are paused', async () => {
  jest.useFakeTimers()

  const results = await mapConcurrently(ITEMS, async (item) => item).finally(jest.useRealTimers)

  expect(results).toEqual(ITEMS)
})
