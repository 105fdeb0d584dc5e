import { fireEvent, screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import { buildProgram } from '#test/helpers/api-factories.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'

const renderSearch = (searchPrograms = () => []) =>
  renderApp({ path: paths.search, client: { searchPrograms } })

async function enterText (text, { pauseMs }) {
  fireEvent.changeText(screen.getByLabelText('Search programs'), text)
  await advanceTime(pauseMs)
}

test('searches once the text has not changed for 300 ms', async () => {
  const { client } = await renderSearch()

  await enterText('nig', { pauseMs: 299 })
  await enterText('night', { pauseMs: 300 })
  await screen.findByText('No matching programs')

  expect(client.searchPrograms.mock.calls).toEqual([[{ query: 'night' }]])
})

test.each(['n', ' n ', '🎬'])('does not search for the single character "%s"', async (text) => {
  const { client } = await renderSearch()

  await enterText(text, { pauseMs: 300 })
  await advanceTime(1000)

  expect(client.searchPrograms).not.toHaveBeenCalled()
})

test('a late response does not replace a newer one', async () => {
  let resolveLateResponse
  const responses = {
    night: new Promise((resolve) => { resolveLateResponse = resolve }),
    forest: [buildProgram({ title: 'Deep Forest' })]
  }
  await renderSearch(({ query }) => responses[query])
  await enterText('night', { pauseMs: 300 })
  await enterText('forest', { pauseMs: 300 })
  await screen.findByText('Deep Forest')

  resolveLateResponse([buildProgram({ title: 'Night Tram' })])
  await advanceTime(1000)

  expect(screen.getByText('Deep Forest')).toBeOnTheScreen()
  expect(screen.queryByText('Night Tram')).not.toBeOnTheScreen()
})

test('a failed search does not show the previous results', async () => {
  const { client } = await renderSearch(() => [buildProgram({ title: 'Night Tram' })])
  await enterText('night', { pauseMs: 300 })
  await screen.findByText('Night Tram')
  client.searchPrograms.mockRejectedValue(new Error('The database is down'))

  await enterText('forest', { pauseMs: 300 })

  expect(await screen.findByText('The database is down')).toBeOnTheScreen()
})
