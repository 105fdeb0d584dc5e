/** Response headers of a transport stream whose length is not known yet. */
export const UNSEEKABLE_VIDEO_HEADERS = {
  'Content-Type': 'video/mp2t',
  'Accept-Ranges': 'none',
  'Cache-Control': 'no-store'
}
