export const CHANNEL_COLUMN_WIDTH = 56

export const cellStyle = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  overflow: 'hidden',
  borderRightWidth: 1
}
