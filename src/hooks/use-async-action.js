import { useCallback, useRef, useState } from 'react'

const IDLE_STATE = { isPending: false, result: undefined, error: undefined }

/**
 * Tracks the calls of an async `action`. `run` resolves with its result, or with undefined after
 * a failure, which becomes `error`. A call made while the previous one is pending is ignored.
 */
export function useAsyncAction (action) {
  const [state, setState] = useState(IDLE_STATE)
  const isPendingRef = useRef(false)

  async function run (...args) {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setState({ ...IDLE_STATE, isPending: true })
    try {
      const result = await action(...args)
      setState({ ...IDLE_STATE, result })
      return result
    } catch (error) {
      setState({ ...IDLE_STATE, error })
    } finally {
      isPendingRef.current = false
    }
  }

  const reset = useCallback(() => {
    if (!isPendingRef.current) setState(IDLE_STATE)
  }, [])

  return { ...state, run, reset }
}
