/** Joins the parts that are present with a middle dot. */
export function joinLabels (...parts) {
  return parts.filter(Boolean).join(' · ')
}

/** Returns `S2 E5`, `E5`, `S2`, or '' for a program or recording without numbers. */
export function formatEpisodeNumber ({ seasonNumber, episodeNumber }) {
  const parts = []
  if (Number.isInteger(seasonNumber)) parts.push(`S${seasonNumber}`)
  if (Number.isInteger(episodeNumber)) parts.push(`E${episodeNumber}`)
  return parts.join(' ')
}

/** Returns `S2 E5 · The Long Fog`, either half of it, or ''. */
export function formatEpisodeLabel (episode) {
  return joinLabels(formatEpisodeNumber(episode), episode.episodeTitle)
}

/** Returns up to two characters for `name`: `CC` for Cinema Club, `TE` for Terra. */
export function formatInitials (name) {
  const words = name.replace(/^the\s+/i, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['?']
  const characters = words.length === 1 ? [...words[0]] : words.map((word) => [...word][0])
  return characters.slice(0, 2).join('').toUpperCase()
}
