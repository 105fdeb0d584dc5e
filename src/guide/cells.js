import { intersectIntervals } from './timeline.js'

/**
 * @typedef {import('./timeline.js').Interval} Interval
 * @typedef {import('#app/api/generated-types').components['schemas']['Program']} Program
 *
 * @typedef {object} GuidePage The response for one day and one page of channels.
 * @property {Interval} day
 * @property {Program[]} [programs] Absent while loading and after a failure.
 * @property {boolean} [isLoading]
 *
 * @typedef {'program' | 'gap' | 'emptyDay' | 'loading' | 'failed'} CellType
 * @typedef {Interval & { id: string, type: CellType, program?: Program }} Cell
 */

/**
 * Returns the cells of one channel, which cover the days of `pages` without holes or overlaps.
 * @param {string} channelId
 * @param {GuidePage[]} pages Consecutive days.
 * @returns {Cell[]}
 */
export function buildCells (channelId, pages) {
  const programCells = pages
    .flatMap((page) => page.programs?.filter((program) => program.channelId === channelId) ?? [])
    .map(createProgramCell)
    .sort((first, second) => first.startMs - second.startMs)

  const cells = []
  const uncovered = { startMs: pages[0].day.startMs, stopMs: pages.at(-1).day.stopMs }
  for (const programCell of programCells) {
    // Null for the second copy of a program that crosses midnight and so is in two pages.
    const interval = intersectIntervals(programCell, uncovered)
    if (!interval) continue

    const gap = { startMs: uncovered.startMs, stopMs: interval.startMs }
    cells.push(...createFillerCells(gap, pages), { ...programCell, ...interval })
    uncovered.startMs = interval.stopMs
  }
  return [...cells, ...createFillerCells(uncovered, pages)]
}

function createProgramCell (program) {
  const interval = { startMs: Date.parse(program.start), stopMs: Date.parse(program.stop) }
  return { ...interval, id: program.id, type: 'program', program }
}

function createFillerCells (gap, pages) {
  return pages.flatMap((page) => {
    const interval = intersectIntervals(gap, page.day)
    if (!interval) return []
    return { ...interval, id: `filler-${interval.startMs}`, type: getFillerType(interval, page) }
  })
}

function getFillerType ({ startMs, stopMs }, { day, programs, isLoading }) {
  if (isLoading) return 'loading'
  if (!programs) return 'failed'
  return startMs === day.startMs && stopMs === day.stopMs ? 'emptyDay' : 'gap'
}
