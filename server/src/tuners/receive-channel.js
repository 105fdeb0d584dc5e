import { buildFfmpegArguments } from './ffmpeg-arguments.js'
import { findBestVariantIndex } from './hls-variant.js'
import { runFfmpeg } from './run-ffmpeg.js'
import { SOURCE_FAILURES } from './source-failures.js'

/**
 * Connects to the channel's source and passes its packets to `onPackets` until it fails or
 * `signal` aborts. Timestamps count from `tunedAt`, so consecutive reads form one seekable file.
 * @returns {Promise<{ reason: string, diagnostics: string[] }>} Never rejects.
 */
export async function receiveChannel ({ channel, tunedAt, timeoutMs, signal, onPackets }) {
  const variantIndex = await findBestVariantIndex({ channel, timeoutMs, signal })

  function remuxSource ({ isFullProbe }) {
    const ffmpegArguments = buildFfmpegArguments({
      channel,
      variantIndex,
      isFullProbe,
      timestampOffsetMs: Math.max(0, Date.now() - tunedAt),
      // Longer than the output timeout, so that it takes effect only in an orphaned process.
      timeoutMs: 2 * timeoutMs
    })
    return runFfmpeg({ ffmpegArguments, timeoutMs, signal, onPackets })
  }

  try {
    const failure = await remuxSource({ isFullProbe: false })
    if (failure.reason !== SOURCE_FAILURES.emptyAudioTrack) return failure
    return await remuxSource({ isFullProbe: true })
  } catch (error) {
    // Only the code is reported, because a spawn error lists the arguments, URL included.
    return { reason: SOURCE_FAILURES.ffmpegUnavailable, diagnostics: [error.code] }
  }
}
