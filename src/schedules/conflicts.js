/** @typedef {import('#app/api/generated-types').components['schemas']} Schemas */
/** @typedef {Map<string, Schemas['UpcomingRecording']>} AiringsById */

/**
 * Returns whether the airing has no tuner and no other airing records its episode.
 * @param {Schemas['UpcomingRecording']} airing
 */
export function losesEpisode ({ status, replacementProgramId }) {
  return status === 'conflict' && replacementProgramId === null
}

/**
 * Returns the ids of the airings that a change left without a tuner, whichever schedule they
 * belong to.
 * @param {{ previousAiringsById: AiringsById, airingsById: AiringsById }} plans
 */
export function findNewConflictIds ({ previousAiringsById, airingsById }) {
  return filterConflictIds([...airingsById.keys()], airingsById)
    .filter((programId) => previousAiringsById.get(programId)?.status !== 'conflict')
}

/**
 * @param {string[]} programIds
 * @param {AiringsById} airingsById
 */
export function filterConflictIds (programIds, airingsById) {
  return programIds.filter((programId) => airingsById.get(programId)?.status === 'conflict')
}

/**
 * Returns a conflicting airing, followed by those that hold the tuners.
 * @param {string} programId
 * @param {AiringsById} airingsById
 */
export function listCompetingAirings (programId, airingsById) {
  const { conflictingProgramIds } = airingsById.get(programId)
  return [programId, ...conflictingProgramIds].map((id) => airingsById.get(id)).filter(Boolean)
}
