// Hermes has no Intl.DisplayNames. Broadcasts use both variants of an ISO 639-2 code.
const LANGUAGE_CODES = {
  Arabic: ['ara'],
  Chinese: ['chi', 'zho'],
  Czech: ['cze', 'ces'],
  Danish: ['dan'],
  Dutch: ['dut', 'nld'],
  English: ['eng'],
  Finnish: ['fin'],
  French: ['fre', 'fra'],
  German: ['ger', 'deu'],
  Greek: ['gre', 'ell'],
  Hungarian: ['hun'],
  Italian: ['ita'],
  Japanese: ['jpn'],
  Korean: ['kor'],
  Norwegian: ['nor'],
  Polish: ['pol'],
  Portuguese: ['por'],
  Russian: ['rus'],
  Spanish: ['spa'],
  Swedish: ['swe'],
  Turkish: ['tur'],
  Ukrainian: ['ukr']
}

/**
 * Returns the name of the track's language, else its code, else `Track 2`.
 * @param {import('#app/api/kodi/tracks.js').KodiTrack} track
 */
export function formatTrackLabel ({ index, language }) {
  if (!language || language === 'und') return `Track ${index + 1}`
  const names = Object.keys(LANGUAGE_CODES)
  return names.find((name) => LANGUAGE_CODES[name].includes(language)) ?? language
}
