import { applyNavigation, NO_MOUNTED_PAGES } from '#app/navigation/mounted-pages.js'

/** Applies steps such as `PUSH /search`. The path doubles as the key of its location. */
function applySteps (...steps) {
  return steps.reduce((pages, step) => {
    const [navigationType, pathname] = step.split(' ')
    return applyNavigation(pages, { navigationType, location: { pathname, key: pathname } })
  }, NO_MOUNTED_PAGES)
}

const listStackPaths = ({ stack }) => stack.map(({ pathname }) => pathname)

test('keeps each visited tab', () => {
  const pages = applySteps('POP /recordings', 'REPLACE /guide', 'PUSH /search')

  expect(Object.keys(pages.tabLocations)).toEqual(['/recordings', '/guide'])
})

test('keeps a page that another one covers', () => {
  const pages = applySteps('POP /guide', 'PUSH /search', 'PUSH /programs/1')

  expect(listStackPaths(pages)).toEqual(['/search', '/programs/1'])
})

test('drops a replaced page', () => {
  const pages = applySteps('PUSH /search', 'PUSH /programs/1', 'REPLACE /programs/2')

  expect(listStackPaths(pages)).toEqual(['/search', '/programs/2'])
})

test('drops the pages above the one that the user returns to', () => {
  const pages = applySteps('PUSH /search', 'PUSH /programs/1', 'PUSH /settings', 'POP /programs/1')

  expect(listStackPaths(pages)).toEqual(['/search', '/programs/1'])
})

test('empties the stack on a navigation to a tab', () => {
  const pages = applySteps('POP /recordings', 'PUSH /recordings/1', 'PUSH /remote')

  expect(pages).toMatchObject({ tabPath: '/remote', stack: [] })
})
