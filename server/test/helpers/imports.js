import { writeFile } from 'node:fs/promises'

import { parseGuide } from '#server/guide/parse-guide.js'
import { createSkipReport } from '#server/imports/skip-report.js'
import { getJson } from './api.js'

/** Returns an M3U playlist. An entry has a `name`, and optionally a `tvgId`, `group` and `url`. */
export function buildPlaylist (entries) {
  const lines = entries.flatMap(({ name, tvgId = '', group = '', url }) => [
    `#EXTINF:-1 tvg-id="${tvgId}" group-title="${group}",${name}`,
    url ?? `http://127.0.0.1:1/${encodeURIComponent(name)}.ts`
  ])
  return ['#EXTM3U', ...lines, ''].join('\n')
}

/** Returns a <programme>. A null `stop` omits the attribute; `children` is further XML. */
export function buildProgramXml (overrides = {}) {
  const { channel, start, stop, title, children } = {
    channel: 'one.example',
    start: '20900101200000 +0000',
    stop: '20900101230000 +0000',
    title: 'Evening News',
    children: '',
    ...overrides
  }
  const stopAttribute = stop === null ? '' : `stop="${stop}"`
  return `<programme start="${start}" ${stopAttribute} channel="${channel}">` +
    `<title>${title}</title>${children}</programme>`
}

export function buildGuide (elements) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<tv>\n${elements.join('\n')}\n</tv>\n`
}

/** Parses a guide in memory. By default the playlist has one channel, with tvg-id one.example. */
export async function parseGuideText (text, { channels = [{}], ...options } = {}) {
  const defaultChannel = { id: 'one', displayName: 'One', tvgId: 'one.example', guideShiftMin: 0 }
  const skipReport = createSkipReport('guide')
  const batches = parseGuide([text].flat(), {
    channels: channels.map((channel) => ({ ...defaultChannel, ...channel })),
    timeZone: 'UTC',
    language: null,
    skipReport,
    ...options
  })

  const programs = []
  for await (const batch of batches) programs.push(...batch)
  return { programs, skipped: skipReport.list() }
}

/** Writes a test server's source files, by default with one channel and one program. */
export async function writeSources ({ playlistUrl, guideUrl }, { playlist, guide } = {}) {
  await writeFile(playlistUrl, playlist ?? buildPlaylist([{ name: 'One', tvgId: 'one.example' }]))
  await writeFile(guideUrl, guide ?? buildGuide([buildProgramXml()]))
}

export async function getGuideStatus (server) {
  return (await getJson(server, '/status')).guide
}

/** Writes the source files, imports them and resolves with the GuideStatus. */
export async function importSources (server, sources) {
  await writeSources(server.config, sources)
  await server.services.importer.runImport()
  return getGuideStatus(server)
}

/** Lists the programs of the year in which `buildProgramXml` puts them. */
export function listImportedPrograms (server) {
  const range = { from: '2090-01-01T00:00:00Z', to: '2091-01-01T00:00:00Z' }
  return getJson(server, '/programs', range)
}

export async function listImportedTitles (server) {
  return (await listImportedPrograms(server)).map(({ title }) => title)
}
