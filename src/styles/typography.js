// Android selects a font file by `fontFamily` alone; a bold `fontWeight` selects the system font.
export const fontFamilies = {
  regular: 'CommitMono-Regular',
  semibold: 'CommitMono-SemiBold',
  display: 'DepartureMono-Regular'
}

const { regular, semibold, display } = fontFamilies
const uppercase = { textTransform: 'uppercase' }

export const typography = {
  title: { fontFamily: display, fontSize: 22, lineHeight: 28, ...uppercase },
  liveLabel: { fontFamily: display, fontSize: 13, lineHeight: 18, letterSpacing: 1, ...uppercase },
  heading: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  row: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: semibold, fontSize: 13, lineHeight: 19 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 20 },
  metadata: { fontFamily: regular, fontSize: 12, lineHeight: 18 },
  label: { fontFamily: regular, fontSize: 11, lineHeight: 16, letterSpacing: 0.5, ...uppercase },
  button: { fontFamily: semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0.5, ...uppercase }
}
