/** @typedef {import('#app/api/generated-types').components['schemas']} Schemas */

const STATUSES = {
  scheduled: { label: 'Will be recorded', color: 'secondaryText' },
  recording: { label: 'Recording now', color: 'primary' },
  conflict: { label: 'No tuner free', color: 'warning' },
  duplicate: { label: 'Skipped repeat', color: 'tertiaryText' },
  cancelled: { label: 'Cancelled', color: 'tertiaryText' }
}

/**
 * Says whether an airing records, and if not, why.
 * @param {Schemas['UpcomingRecording']} airing
 * @param {{ airingsById: Map<string, Schemas['UpcomingRecording']>, timeFormat: object }} context
 * @returns {{ label: string, reason: string, color: string }} `color` is a theme role.
 */
export function describeAiringStatus (airing, context) {
  return { ...STATUSES[airing.status], reason: describeReason(airing, context) }
}

/** Says when the episode of a skipped airing records instead, or returns ''. */
export function describeReplacement ({ replacementProgramId }, { airingsById, timeFormat }) {
  if (replacementProgramId === null) return ''
  const replacement = airingsById.get(replacementProgramId)
  if (!replacement) return 'Another airing records instead.'
  return `Records ${timeFormat.formatInlineDayAndTime(replacement.start)} instead.`
}

function describeReason (airing, context) {
  const replacement = describeReplacement(airing, context)
  if (airing.status === 'duplicate') return replacement || 'This episode was recorded before.'
  if (airing.status !== 'conflict') return ''
  return `${describeCompetitors(airing, context)} ${replacement}`.trim()
}

function describeCompetitors ({ conflictingProgramIds }, { airingsById }) {
  const competitors = conflictingProgramIds.map((id) => airingsById.get(id)).filter(Boolean)
  const titles = [...new Set(competitors.map(({ title }) => title))]
  if (titles.length === 0) return 'Other recordings use every tuner.'
  if (titles.length === 1) return `Overlaps ${titles[0]}.`
  return `Overlaps ${titles.slice(0, -1).join(', ')} and ${titles.at(-1)}.`
}
