import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { useIsPageVisible } from '#app/hooks/use-is-page-visible.js'
import { paths } from '#app/navigation/paths.js'
import { selectConnectionStatus } from '#app/store/connection.js'
import { selectActiveServerId } from '#app/store/servers.js'
import { Banner } from './banner.jsx'
import { OfflineBanner } from './offline-banner.jsx'

/** Reports that the active server is unreachable or refuses the saved login. */
export function ConnectionBanner () {
  const navigate = useNavigate()
  const status = useSelector(selectConnectionStatus)
  const serverId = useSelector(selectActiveServerId)
  const isPageVisible = useIsPageVisible()

  if (status === 'online' || !isPageVisible) return null
  if (status === 'offline') return <OfflineBanner />

  return (
    <Banner
      icon='lock-outline'
      title='Wrong username or password'
      message='The server refused the login'
      actionLabel='Edit'
      onAction={() => navigate(paths.server(serverId))}
    />
  )
}
