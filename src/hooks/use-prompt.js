import { useCallback, useRef, useState } from 'react'

/**
 * Lets async code wait for a dialog. `open(question)` sets `question` and resolves with the
 * argument of `close`. A question that a newer one replaces resolves with undefined.
 */
export function usePrompt () {
  const [question, setQuestion] = useState(null)
  const resolveRef = useRef(null)

  const open = useCallback((nextQuestion) => new Promise((resolve) => {
    resolveRef.current?.()
    resolveRef.current = resolve
    setQuestion(nextQuestion)
  }), [])

  const close = useCallback((answer) => {
    resolveRef.current?.(answer)
    setQuestion(null)
  }, [])

  return { question, open, close }
}
