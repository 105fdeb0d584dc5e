import { StyleSheet } from 'react-native'

import { THUMBNAIL_ASPECT_RATIO } from '#app/styles/metrics.js'
import { Picture } from './picture.jsx'
import { ProgressBar } from './progress-bar.jsx'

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
  small: { width: 96, aspectRatio: THUMBNAIL_ASPECT_RATIO },
  large: { width: '100%', aspectRatio: THUMBNAIL_ASPECT_RATIO },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 }
})
