import { useSelector } from 'react-redux'
import { Navigate } from 'react-router-native'

import { paths } from '#app/navigation/paths.js'
import { selectActiveServerId } from '#app/store/servers.js'

export function RequireServer ({ children }) {
  const serverId = useSelector(selectActiveServerId)
  return serverId ? children : <Navigate replace to={paths.onboarding} />
}
