import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { Page } from '#app/components/layout/page.jsx'
import { MediaCenterForm } from '#app/components/media-centers/media-center-form.jsx'
import { useSavedPassword } from '#app/hooks/use-saved-password.js'
import { selectMediaCenters } from '#app/store/media-centers.js'

export function MediaCenterEditorPage () {
  const { mediaCenterId } = useParams()
  const mediaCenter = useSelector(selectMediaCenters).find(({ id }) => id === mediaCenterId)
  const { password, isLoading } = useSavedPassword(mediaCenterId)

  if (isLoading) return <Page title='Media center' hasConnectionBanner={false} />
  return <MediaCenterForm mediaCenter={mediaCenter && { ...mediaCenter, password }} />
}
