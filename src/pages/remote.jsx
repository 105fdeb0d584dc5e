import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { Picker } from '#app/components/common/picker.jsx'
import { TabPage } from '#app/components/layout/tab-page.jsx'
import { RemoteLayout } from '#app/components/remote/remote-layout.jsx'
import { TextEntryButton } from '#app/components/remote/text-entry-button.jsx'
import { formatMediaCenterDetails } from '#app/formatting/media-centers.js'
import { paths } from '#app/navigation/paths.js'
import { connectMediaCenter, selectCurrentMediaCenter } from '#app/store/kodi.js'
import { selectMediaCenters } from '#app/store/media-centers.js'

export function RemotePage () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const mediaCenters = useSelector(selectMediaCenters)
  const currentMediaCenter = useSelector(selectCurrentMediaCenter)

  if (!currentMediaCenter) {
    return (
      <TabPage title='Remote' hasConnectionBanner={false}>
        <EmptyState icon='cast' title='No media center' message='Add a media center in Settings'>
          <Button
            variant='primary'
            label='Add media center'
            onPress={() => navigate(paths.newMediaCenter)}
          />
        </EmptyState>
      </TabPage>
    )
  }

  const options = mediaCenters.map((mediaCenter) => ({
    value: mediaCenter.id,
    label: mediaCenter.name,
    description: formatMediaCenterDetails(mediaCenter)
  }))
  const actions = (
    <>
      <Picker
        label='Media center'
        options={options}
        value={currentMediaCenter.id}
        onChange={(mediaCenterId) => dispatch(connectMediaCenter(mediaCenterId))}
      />
      <TextEntryButton />
    </>
  )

  return (
    <TabPage title='Remote' actions={actions} hasConnectionBanner={false}>
      <RemoteLayout />
    </TabPage>
  )
}
