import { useCallback } from 'react'
import { useNavigate } from 'react-router-native'

import { paths } from '#app/navigation/paths.js'

/** Returns a function that opens Program Detail, which shows the given list entry at once. */
export function useOpenProgram () {
  const navigate = useNavigate()
  return useCallback(
    (program) => navigate(paths.program(program.id), { state: { program } }),
    [navigate]
  )
}
