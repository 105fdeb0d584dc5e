import { Picture } from './picture.jsx'

/** `channel` is undefined until the channels have loaded, and for a removed channel. */
export function ChannelLogo ({ channel, size = 40 }) {
  return (
    <Picture
      url={channel?.logoUrl}
      name={channel?.displayName ?? 'TV'}
      initialsSize={size * 0.4}
      resizeMode='contain'
      style={{ width: size, height: size }}
    />
  )
}
