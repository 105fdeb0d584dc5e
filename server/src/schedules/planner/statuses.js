/**
 * Sets the status, reason and owner of each entry, and reserves a tuner for those that record.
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
    if (history.recordedEpisodeKeys.has(episodeKey)) return true

    const replacement = findReplacement(airing)
    if (!replacement) return false
    // An airing leaves the plan when it ends, so it cannot pass its owner to a later one.
    return replacement.startMs <= airing.startMs || !keepsLonger(airing, replacement)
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

  assignReplacementsAndOwners(decisions, findReplacement)
}

// The schedule of a skipped airing owns the replacement if it keeps recordings longer.
function assignReplacementsAndOwners (decisions, findReplacement) {
  for (const { airing, entry } of decisions) {
    const isSkipped = entry.status === 'conflict' || entry.status === 'duplicate'
    const replacement = isSkipped && findReplacement(airing)
    if (!replacement) continue
    entry.replacementProgramId = replacement.program.id
    if (keepsLonger(airing, replacement)) {
      const { ownerScheduleId, retentionDays } = airing.settings
      replacement.settings = { ...replacement.settings, ownerScheduleId, retentionDays }
    }
  }
  for (const { airing, entry } of decisions) entry.scheduleId = airing.settings.ownerScheduleId
}

function keepsLonger (airing, otherAiring) {
  return airing.settings.retentionDays > otherAiring.settings.retentionDays
}

// A remainder replaces only a simulcast, and a later airing does not replace a program that the
// user asked for while it was on air.
function canReplace (plannedAiring, airing) {
  if (plannedAiring.hasStarted && airing.hasStarted) return true
  const wasRequestedOnAir = airing.settings.lastModifiedMs > airing.startMs
  return !plannedAiring.missesStart && !wasRequestedOnAir
}

function listProgramIds (busyPeriods) {
  return [...new Set(busyPeriods.flatMap(({ programIds }) => programIds))]
}
