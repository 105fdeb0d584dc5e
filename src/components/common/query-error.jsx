import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { useBannerSuppression } from '#app/hooks/use-banner-suppression.js'
import { paths } from '#app/navigation/paths.js'
import { selectActiveServerId } from '#app/store/servers.js'
import { Button } from './button.jsx'
import { EmptyState } from './empty-state.jsx'

const LOGIN_ERROR = { icon: 'lock-outline', title: 'Login refused' }
const OTHER_ERROR = { icon: 'alert-circle-outline', title: 'Could not load' }

const ERRORS_BY_CODE = {
  unreachable: {
    icon: 'cloud-off-outline',
    title: 'No connection',
    advice: 'Check that it is running and that this phone is on your home network.'
  },
  unauthorized: LOGIN_ERROR,
  too_many_requests: LOGIN_ERROR
}

/** Fills a page whose `query` failed and has no saved data. It replaces the connection banner. */
export function QueryError ({ query }) {
  const navigate = useNavigate()
  const serverId = useSelector(selectActiveServerId)
  useBannerSuppression()

  const { icon, title, advice } = ERRORS_BY_CODE[query.error.code] ?? OTHER_ERROR
  const message = advice ? `${query.error.message}. ${advice}` : query.error.message

  return (
    <EmptyState icon={icon} title={title} message={message}>
      <Button
        variant='primary'
        label='Try again'
        loading={query.isFetching}
        onPress={() => query.refetch()}
      />
      <Button variant='text' label='Edit server' onPress={() => navigate(paths.server(serverId))} />
    </EmptyState>
  )
}
