// Fixed page boundaries give a request the same cache key at every scroll position.
const CHANNELS_PER_PAGE = 25

/**
 * @typedef {import('#app/api/generated-types').components['schemas']['Channel']} Channel
 * @typedef {{ startIndex: number, channels: Channel[] }} ChannelPage
 */

/**
 * @param {Channel[]} channels
 * @returns {ChannelPage[]}
 */
export function splitIntoPages (channels) {
  const pages = []
  for (let index = 0; index < channels.length; index += CHANNELS_PER_PAGE) {
    pages.push({ startIndex: index, channels: channels.slice(index, index + CHANNELS_PER_PAGE) })
  }
  return pages
}

/** Returns the page that contains the row at `rowIndex`. */
export function findPageOfRow (pages, rowIndex) {
  return pages[Math.floor(rowIndex / CHANNELS_PER_PAGE)]
}

/** Returns the pages that contain the rows from `startIndex` up to but excluding `stopIndex`. */
export function listPagesOfRows (pages, { startIndex, stopIndex }) {
  return pages.slice(
    Math.floor(startIndex / CHANNELS_PER_PAGE),
    Math.ceil(stopIndex / CHANNELS_PER_PAGE)
  )
}
