/** Stands in for the external video player and records each intent in `intents`. */
export function createVideoPlayer () {
  let resolveResult = null

  const videoPlayer = {
    intents: [],
    isInstalled: true,
    /** When true, `openVideo` stays pending until `closePlayer` is called. */
    staysOpen: false,
    result: { positionSec: null, durationSec: null, isCompleted: false },

    async openVideo (intent) {
      if (!videoPlayer.isInstalled) {
        throw Object.assign(new Error('No activity handles video/mp2t'), { code: 'no_player' })
      }
      videoPlayer.intents.push(intent)
      if (!videoPlayer.staysOpen) return videoPlayer.result
      return new Promise((resolve) => { resolveResult = resolve })
    },

    closePlayer (result = videoPlayer.result) {
      resolveResult?.(result)
    }
  }
  return videoPlayer
}
