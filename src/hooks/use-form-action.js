import { useEffect } from 'react'
import { Keyboard } from 'react-native'

import { useAsyncAction } from './use-async-action.js'

/**
 * A `useAsyncAction` for a react-hook-form `form`. `handleSubmit` validates it and runs `action`
 * with the parsed values. An edit clears the result or error, which no longer describes the input.
 */
export function useFormAction (form, action) {
  const asyncAction = useAsyncAction(action)
  const { subscribe } = form
  const { run, reset } = asyncAction

  useEffect(() => subscribe({ formState: { values: true }, callback: reset }), [subscribe, reset])

  const handleSubmit = form.handleSubmit((values) => {
    Keyboard.dismiss()
    return run(values)
  })

  return { ...asyncAction, handleSubmit }
}
