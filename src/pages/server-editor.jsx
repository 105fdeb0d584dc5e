import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { Page } from '#app/components/layout/page.jsx'
import { ServerForm } from '#app/components/settings/server-form.jsx'
import { useSavedPassword } from '#app/hooks/use-saved-password.js'
import { selectServers } from '#app/store/servers.js'

export function ServerEditorPage () {
  const { serverId } = useParams()
  const servers = useSelector(selectServers)
  // A deletion or a changed address removes `serverId` from the store before this page closes.
  const [server] = useState(servers.find(({ id }) => id === serverId))
  const { password, isLoading } = useSavedPassword(serverId)

  if (isLoading) return <Page title='Server' hasConnectionBanner={false} />
  return <ServerForm server={server && { ...server, password }} />
}
