import { ConflictChoice } from './conflict-choice.jsx'

/** Asks which program to cancel. `prompt` is the `conflictPrompt` of `usePlanChanges`. */
export function ConflictDialog ({ prompt: { question, close } }) {
  if (!question) return null
  return (
    <ConflictChoice
      key={question.conflictIds.join()}
      conflictIds={question.conflictIds}
      initialAiringsById={question.airingsById}
      onClose={() => close()}
    />
  )
}
