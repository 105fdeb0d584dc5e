import { StyleSheet } from 'react-native'

import { Picture } from './picture.jsx'
import { ProgressBar } from './progress-bar.jsx'

const ASPECT_RATIO = 16 / 9

/** The picture of a recording or program: list-sized, or `large` at the top of a detail page. */
export function Thumbnail ({ url, title, large, progress = 0, style }) {
  return (
    <Picture
      url={url}
      name={title}
      initialsSize={large ? 66 : 22}
      resizeMode='cover'
      style={[large ? styles.large : styles.small, style]}
    >
      {progress > 0 && (
        <ProgressBar
          label='Watched'
          progress={progress}
          height={3}
          trackColor='backdrop'
          style={styles.progress}
        />
      )}
    </Picture>
  )
}

const styles = StyleSheet.create({
  small: { width: 96, aspectRatio: ASPECT_RATIO },
  large: { width: '100%', aspectRatio: ASPECT_RATIO },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 }
})
