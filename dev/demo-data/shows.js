import { createRequire } from 'node:module'

import { addMinutes } from 'date-fns'

const shows = createRequire(import.meta.url)('./shows.json')

/**
 * Returns the shows of a channel. One with `time` airs at that local time on its `dayOffsets`
 * (0 is today); the others rotate through the remaining hours.
 */
export function listShows (channelKey) {
  return shows.filter((show) => show.channelKey === channelKey)
}

export function findShow (title) {
  return shows.find((show) => show.title === title)
}

/** Returns the program for one airing of `show`. The episodes repeat after the last one. */
export function buildAiring (show, { start, airingIndex }) {
  const episodeIndex = airingIndex % (show.episodeTitles?.length ?? 1)

  return {
    channelKey: show.channelKey,
    title: show.title,
    episodeTitle: show.episodeTitles?.[episodeIndex],
    seasonNumber: show.seasonNumber,
    episodeNumber: show.firstEpisodeNumber && show.firstEpisodeNumber + episodeIndex,
    description: show.episodeDescriptions?.[episodeIndex] ?? show.description,
    category: show.category,
    still: show.still,
    start,
    stop: addMinutes(start, show.durationMin)
  }
}
