import { hash } from 'node:crypto'

import { normalizeTitle } from './normalize-title.js'

const PROGRAM_ID_LENGTH = 20

/**
 * Derives the id of an airing from its content, so the id survives a guide import.
 * @param {{ channelId: string, start: Date | number | string, title: string }} airing
 */
export function createProgramId ({ channelId, start, title }) {
  const identity = `${channelId}\n${new Date(start).getTime()}\n${normalizeTitle(title)}`
  return hash('sha256', identity).slice(0, PROGRAM_ID_LENGTH)
}
