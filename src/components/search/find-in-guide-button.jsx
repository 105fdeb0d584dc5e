import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { paths } from '#app/navigation/paths.js'

export function FindInGuideButton ({ title }) {
  const navigate = useNavigate()

  return (
    <Button
      variant='primary'
      icon='magnify'
      label='Find it in the guide'
      onPress={() => navigate(paths.search, { state: { searchText: title } })}
    />
  )
}
