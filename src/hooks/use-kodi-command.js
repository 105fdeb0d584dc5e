import { useDispatch } from 'react-redux'

import { sendKodiCommand } from '#app/store/kodi-commands.js'

/** Returns a function that dispatches `sendKodiCommand`. */
export function useKodiCommand () {
  const dispatch = useDispatch()
  return (callClient) => dispatch(sendKodiCommand(callClient))
}
