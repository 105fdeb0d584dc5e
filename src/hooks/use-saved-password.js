import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { readPassword } from '#app/store/passwords.js'

/**
 * Reads the password of the server or media center with `id`. `password` stays undefined without
 * an `id` and when the secure storage cannot decrypt it.
 */
export function useSavedPassword (id) {
  const dispatch = useDispatch()
  const [state, setState] = useState({ password: undefined, isLoading: id !== undefined })

  useEffect(() => {
    if (id === undefined) return
    dispatch(readPassword(id))
      .then((password) => setState({ password, isLoading: false }))
      .catch(() => setState({ password: undefined, isLoading: false }))
  }, [dispatch, id])

  return state
}
