import { useNavigate, useRouteError } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { paths } from '#app/navigation/paths.js'
import { FailureScreen } from './failure-screen.jsx'

/** The error boundary of the router, shown when a page throws while rendering. */
export function RouteError () {
  const error = useRouteError()
  const navigate = useNavigate()

  return (
    <FailureScreen
      title='Something went wrong'
      message='Aircheck could not show this screen. Your recordings and schedules are safe.'
      error={error}
    >
      <Button
        variant='primary'
        label='Start again'
        onPress={() => navigate(paths.recordings, { replace: true })}
      />
    </FailureScreen>
  )
}
