import { useChannelsById } from '#app/hooks/use-channels-by-id.js'
import { EndedPanel } from './ended-panel.jsx'
import { LeavePrompt } from './leave-prompt.jsx'
import { NoTunerSheet } from './no-tuner-sheet.jsx'
import { TunedPanel } from './tuned-panel.jsx'

/** Shows `session` in its current phase. `program` is what its channel airs now, if known. */
export function LiveSession ({ session, program, style }) {
  const channelName = useChannelsById().get(session.channelId)?.displayName ?? 'This channel'

  if (session.endReason === 'no_tuner_available') {
    return <NoTunerSheet channelId={session.channelId} channelName={channelName} />
  }
  if (session.phase === 'ended') {
    return <EndedPanel session={session} channelName={channelName} style={style} />
  }
  return (
    <>
      <TunedPanel session={session} channelName={channelName} program={program} style={style} />
      <LeavePrompt channelName={channelName} />
    </>
  )
}
