export const palette = {
  white: '#ffffff',
  black: '#000000',

  gray25: '#fbfaf7',
  gray50: '#f7f7f4',
  gray100: '#f1ebe2',
  gray150: '#ece7dd',
  gray200: '#d6cfc3',
  gray300: '#bdb3a6',
  gray400: '#9a9083',
  gray500: '#736c63',
  gray600: '#5c5751',
  gray900: '#23211d',

  brown100: '#eee2d5',
  brown200: '#e8d4c1',
  brown600: '#463b31',
  brown700: '#4a3520',
  brown800: '#2c241e',
  brown850: '#261f1a',
  brown900: '#211a15',
  brown950: '#171310',

  vermilion50: '#f8e6e0',
  vermilion300: '#ff6248',
  vermilion400: '#ff5a40',
  vermilion450: '#ee563d',
  vermilion500: '#ff492f',
  vermilion600: '#cf2f17',
  vermilion800: '#5a1d13',
  vermilion850: '#351a14',
  vermilion900: '#26130b',
  vermilion950: '#0a0604',

  red300: '#ff8a7d',
  red600: '#b92f26',
  green300: '#62c287',
  green600: '#267644',
  amber100: '#eee8d8',
  amber300: '#e3b341',
  amber700: '#7d5806',
  amber900: '#33290f'
}

/** Backgrounds for the initials that replace a missing logo or thumbnail. */
export const TILE_COLORS = [
  '#b5402e', '#27577a', '#2f6b4f', '#8a5a14', '#1d3a73',
  '#5b3a6e', '#a23a55', '#1f7480', '#3b3f58', '#6b5240'
]

/** Appends `opacity`, from 0 to 1, to a six-digit hex color. */
export function applyOpacity (hexColor, opacity) {
  return hexColor + Math.round(opacity * 255).toString(16).padStart(2, '0')
}

/** Returns the same one of `TILE_COLORS` for every call with the same `name`. */
export function getTileColor (name) {
  const hash = [...name].reduce((sum, character) => (sum * 31 + character.codePointAt(0)) % 997, 0)
  return TILE_COLORS[hash % TILE_COLORS.length]
}
