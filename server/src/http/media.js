/** Video players cannot log in, so each route under this path checks a token instead. */
export const MEDIA_PATH = '/api/v1/media'

/** Response headers of a transport stream whose length is not known yet. */
export const UNSEEKABLE_VIDEO_HEADERS = {
  'Content-Type': 'video/mp2t',
  'Accept-Ranges': 'none',
  'Cache-Control': 'no-store'
}
