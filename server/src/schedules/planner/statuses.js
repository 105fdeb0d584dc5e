/**
 * Sets the status and its reason on each entry, and reserves a tuner for those that record.
 * @param {object[]} decisions In order of precedence.
 */
export function assignStatuses (decisions, { history, cancelledProgramIds, timeline }) {
  const plannedAiringsByEpisodeKey = new Map()

  function findReplacement (airing) {
    const plannedAirings = plannedAiringsByEpisodeKey.get(airing.program.episodeKey)
    return plannedAirings?.find((plannedAiring) => canReplace(plannedAiring, airing))
  }

  function isDuplicate (airing) {
    const { episodeKey } = airing.program
    if (episodeKey === null || !airing.settings.skipsDuplicates) return false
    return history.recordedEpisodeKeys.has(episodeKey) || findReplacement(airing) !== undefined
  }

  function reserveTuner (airing, interval) {
    timeline.addReservation(interval)
    const { episodeKey } = airing.program
    if (episodeKey === null) return
    const plannedAirings = plannedAiringsByEpisodeKey.get(episodeKey) ?? []
    plannedAiringsByEpisodeKey.set(episodeKey, [...plannedAirings, airing])
  }

  for (const { airing, entry, interval } of decisions) {
    if (cancelledProgramIds.has(entry.programId) || cancelledProgramIds.has(entry.guideProgramId)) {
      entry.status = 'cancelled'
    } else if (airing.recording) {
      entry.status = 'recording'
      reserveTuner(airing, interval)
    } else if (isDuplicate(airing)) {
      entry.status = 'duplicate'
    } else {
      entry.conflictingProgramIds = listProgramIds(timeline.findBusyPeriods(interval))
      if (entry.conflictingProgramIds.length > 0) entry.status = 'conflict'
      else reserveTuner(airing, interval)
    }
  }

  for (const { airing, entry } of decisions) {
    if (entry.status === 'conflict' || entry.status === 'duplicate') {
      entry.replacementProgramId = findReplacement(airing)?.program.id ?? null
    }
  }
}

// A remainder replaces only a simulcast, and a later airing does not replace a program that the
// user asked for while it was on air.
function canReplace (plannedAiring, airing) {
  if (plannedAiring.hasStarted && airing.hasStarted) return true
  const wasRequestedOnAir = airing.settings.lastModifiedMs > airing.startMs
  return !plannedAiring.missesStart && !wasRequestedOnAir
}

function listProgramIds (busyPeriods) {
  const programIds = []
  for (const period of busyPeriods) {
    for (const programId of period.programIds) {
      if (!programIds.includes(programId)) programIds.push(programId)
    }
  }
  return programIds
}
