export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const PAGE_MARGIN = spacing.lg
export const TOUCH_TARGET_SIZE = 48
export const HEADER_HEIGHT = 56
export const MAX_CONTENT_WIDTH = 640
export const THUMBNAIL_ASPECT_RATIO = 16 / 9
export const DISABLED_OPACITY = 0.38

/** Limit for text in a bar or a tile whose size cannot follow the system font scale. */
export const COMPACT_MAX_FONT_SCALE = 1.3

export const COLOR_TRANSITION_MS = 150
export const PAGE_TRANSITION_MS = 280

/** The content container of a scrolling page. */
export const pageContentStyle = {
  flexGrow: 1,
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  gap: spacing.lg,
  padding: PAGE_MARGIN
}
