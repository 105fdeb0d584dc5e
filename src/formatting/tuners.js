import { joinLabels } from './labels.js'
import { formatCount } from './numbers.js'

/** Returns what holds a tuner, such as `Recording Cup Night · 1 live viewer`. */
export function formatTunerUsage ({ recordingTitles, liveStreamCount }) {
  return joinLabels(
    recordingTitles.length > 0 && `Recording ${recordingTitles.join(', ')}`,
    liveStreamCount > 0 && formatCount(liveStreamCount, 'live viewer')
  )
}
