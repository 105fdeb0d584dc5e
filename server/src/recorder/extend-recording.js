import { addHours } from 'date-fns'

import { createFieldError, ProblemError } from '#server/http/problem.js'

const MAX_EXTENSION_HOURS = 12

/** Moves the stop of a running session to `stop`, unless a planned program needs its tuner. */
export async function extendRecording ({ planStore, session, stop }) {
  const { recording } = session
  const { programId } = recording
  validateStop({ recording, stop })

  const [displacedEntry] = planStore.findEntriesDisplacedByExtension({ programId, stop })
  if (displacedEntry) {
    throw new ProblemError({
      code: 'no_tuner_available',
      detail: `The tuner is needed to record “${displacedEntry.title}”.`
    })
  }

  Object.assign(recording, { stop, extendedStop: stop })
  await session.saveAndReplan()
}

function validateStop ({ recording, stop }) {
  if (stop >= recording.stop && stop <= addHours(recording.programStop, MAX_EXTENSION_HOURS)) return

  const message = stop < recording.stop
    ? 'The recording already runs past that time.'
    : `A recording can run at most ${MAX_EXTENSION_HOURS} hours past the end of its program.`
  throw createFieldError('stop', message)
}
