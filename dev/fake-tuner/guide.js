import { writeXmltv } from '@iptv/xmltv'

/** Returns the XMLTV document of `programs`, with image URLs under `origin`. */
export function formatGuide ({ channels, programs, origin }) {
  return writeXmltv({
    channels: channels.map(({ key, name }) => ({ id: key, displayName: toTextElements(name) })),
    programmes: programs.map((program) => toProgrammeElement(program, origin))
  })
}

function toProgrammeElement (program, origin) {
  return {
    channel: program.channelKey,
    start: program.start,
    stop: program.stop,
    title: toTextElements(program.title),
    subTitle: toTextElements(program.episodeTitle),
    desc: toTextElements(program.description),
    category: toTextElements(program.category),
    icon: program.still ? [{ src: `${origin}/stills/${program.still}.jpg` }] : [],
    episodeNum: toEpisodeNumberElements(program)
  }
}

// writeXmltv does not escape text.
function toTextElements (text) {
  return text ? [{ _value: text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') }] : []
}

function toEpisodeNumberElements ({ seasonNumber, episodeNumber }) {
  if (!seasonNumber || !episodeNumber) return []
  return [{ system: 'xmltv_ns', _value: `${seasonNumber - 1}.${episodeNumber - 1}.` }]
}
