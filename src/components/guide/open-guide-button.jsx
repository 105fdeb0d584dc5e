import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { paths } from '#app/navigation/paths.js'

export function OpenGuideButton () {
  const navigate = useNavigate()

  return <Button variant='primary' label='Open guide' onPress={() => navigate(paths.guide)} />
}
