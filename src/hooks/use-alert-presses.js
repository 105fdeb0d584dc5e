import { useEffect, useEffectEvent } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useLocation, useNavigate } from 'react-router-native'

import { selectServers } from '#app/store/servers.js'
import { showToast } from '#app/store/toast.js'
import { useDeviceAdapters } from './use-device-adapters.js'

/**
 * Opens the page of a pressed alert. An alert of an inactive server only names that server, because
 * a switch would end live TV and discard unsaved forms.
 */
export function useAlertPresses () {
  const { notifications } = useDeviceAdapters()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const servers = useSelector(selectServers)

  const handlePress = useEffectEvent(({ path, serverId }) => {
    const server = servers.find(({ id }) => id === serverId)
    if (!server) {
      dispatch(showToast('That alert is from a server address that is no longer saved.'))
    } else if (!server.isActive) {
      dispatch(showToast(`That alert is from ${server.name}. Switch to it in Settings.`))
    } else {
      navigate(path, { replace: path === pathname })
    }
  })

  useEffect(() => notifications.subscribeToPresses((press) => handlePress(press)), [notifications])
}
