import { useNavigate } from 'react-router-native'

import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { OptionSheet } from '#app/components/common/option-sheet.jsx'
import { formatMediaCenterDetails } from '#app/formatting/media-centers.js'
import { paths } from '#app/navigation/paths.js'

/** Asks which of `mediaCenters` to play on, the default first, or offers to add the first one. */
export function CastTargetPicker ({ mediaCenters, onSelect, onDismiss }) {
  const navigate = useNavigate()

  function addMediaCenter () {
    onDismiss()
    navigate(paths.newMediaCenter)
  }

  if (mediaCenters.length === 0) {
    return (
      <ConfirmDialog
        visible
        title='No media center'
        message='Add a media center in Settings'
        confirmLabel='Add one'
        onConfirm={addMediaCenter}
        onDismiss={onDismiss}
      />
    )
  }

  const options = [...mediaCenters]
    .sort((first, second) => Number(second.isDefault) - Number(first.isDefault))
    .map((mediaCenter) => ({
      value: mediaCenter.id,
      label: mediaCenter.name,
      description: formatMediaCenterDetails(mediaCenter),
      leading: <Icon name='television' />
    }))

  return (
    <OptionSheet
      visible
      title='Play on'
      options={options}
      onSelect={(selectedId) => onSelect(mediaCenters.find(({ id }) => id === selectedId))}
      onDismiss={onDismiss}
    />
  )
}
