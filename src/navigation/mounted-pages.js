import { isTabPath } from './tabs.js'

/**
 * @typedef {import('react-router-native').Location} Location
 * @typedef {object} MountedPages
 * @property {Location | null} location The location of the visible page.
 * @property {string | null} tabPath The path of the tab that was visited last.
 * @property {Record<string, Location>} tabLocations The latest location of each visited tab.
 * @property {Location[]} stack The pages that cover the tabs, topmost last.
 */

/** @type {MountedPages} */
export const NO_MOUNTED_PAGES = { location: null, tabPath: null, tabLocations: {}, stack: [] }

/**
 * Returns the pages that stay mounted after a navigation to `location`.
 * @param {MountedPages} pages
 * @param {{ location: Location, navigationType: 'PUSH' | 'REPLACE' | 'POP' }} navigation
 * @returns {MountedPages}
 */
export function applyNavigation (pages, { location, navigationType }) {
  if (isTabPath(location.pathname)) {
    const tabLocations = { ...pages.tabLocations, [location.pathname]: location }
    return { location, tabPath: location.pathname, tabLocations, stack: [] }
  }
  const coveredPages = listCoveredPages(pages.stack, { location, navigationType })
  return { ...pages, location, stack: [...coveredPages, location] }
}

function listCoveredPages (stack, { location, navigationType }) {
  if (navigationType === 'PUSH') return stack
  if (navigationType === 'REPLACE') return stack.slice(0, -1)
  const index = stack.findIndex(({ key }) => key === location.key)
  return index === -1 ? [] : stack.slice(0, index)
}
