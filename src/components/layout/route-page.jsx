import { memo } from 'react'
import { useRoutes } from 'react-router-native'

/** Renders the page for `location`, which keeps that location and its params while covered. */
export const RoutePage = memo(function RoutePage ({ routes, location }) {
  return useRoutes(routes, location)
})
