import { splitIntoChunks } from '#app/utils/collections.js'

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
  return splitIntoChunks(channels, CHANNELS_PER_PAGE).map((pageChannels, pageIndex) => ({
    startIndex: pageIndex * CHANNELS_PER_PAGE,
    channels: pageChannels
  }))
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
