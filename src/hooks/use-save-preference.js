import { useDispatch } from 'react-redux'

import { showToast } from '#app/store/toast.js'

/** Returns a function that dispatches a thunk that saves a preference, and shows its failure. */
export function useSavePreference () {
  const dispatch = useDispatch()
  return (saveThunk) =>
    dispatch(saveThunk).catch(() => dispatch(showToast('The setting was not saved. Try again.')))
}
