import { joinLabels } from '#app/formatting/labels.js'
import { formatCount } from '#app/formatting/numbers.js'
import { losesEpisode } from './conflicts.js'

/**
 * Summarizes the state of the editor's preview in two lines.
 * @param {{ hasRule: boolean, error?: object, preview?: object }} state
 * @param {object} timeFormat
 * @returns {{ title: string, detail: string }}
 */
export function summarizePreview ({ hasRule, error, preview }, timeFormat) {
  if (!hasRule) return { title: 'No preview yet', detail: 'Fill in what and when to record' }
  if (error) return { title: 'No preview', detail: error.message }
  if (!preview) return { title: 'Looking for matches…', detail: 'Searching the guide' }
  if (preview.matchCount === 0) {
    return { title: 'No matches in the guide', detail: 'It records when one is listed' }
  }

  const { matchCount, upcomingRecordings: airings } = preview
  const conflictCount = airings.filter(losesEpisode).length
  const next = airings.find(({ status }) => status === 'scheduled' || status === 'recording')
  return {
    title: joinLabels(
      `Matches ${formatCount(matchCount, 'program')}`,
      conflictCount > 0 && formatCount(conflictCount, 'conflict')
    ),
    detail: next
      ? `Next: ${next.title}, ${timeFormat.formatInlineDayAndTime(next.start)}`
      : 'Nothing would be recorded'
  }
}
