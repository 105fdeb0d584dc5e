import { SaxesParser } from 'saxes'

import { SourceError } from '#server/imports/source-error.js'

const NOT_XMLTV_MESSAGE = 'The file is not an XMLTV guide, plain or compressed with gzip.'
// Real feeds have these faults, and none of them affects the structure of the document.
const TOLERATED_ERROR_PATTERN =
  /undefined entity|malformed character entity|disallowed character\.|at the start of the document|"]]>" is disallowed/

/**
 * @typedef {object} XmlElement
 * @property {string} name
 * @property {Record<string, string>} attributes
 * @property {string} text
 * @property {XmlElement[]} children
 */

function assertRootName (name) {
  if (name.toLowerCase() === 'html') throw new SourceError('The file is a web page, not a guide.')
  if (name !== 'tv') throw new SourceError(NOT_XMLTV_MESSAGE)
}

/**
 * Parses XMLTV as a stream. For each chunk, yields the children of <tv> that end in it.
 * Nothing that a DOCTYPE names or declares is loaded.
 * @param {AsyncIterable<string>} textChunks
 * @returns {AsyncGenerator<XmlElement[]>}
 * @throws {SourceError}
 */
export async function * parseXmltvElements (textChunks) {
  const parser = new SaxesParser()
  const openElements = []
  const endedElements = []
  let hasRoot = false

  function appendText (text) {
    // <tv>, <channel> and <programme> have no text of their own.
    if (openElements.length > 2) openElements.at(-1).text += text
  }

  parser.ENTITIES.nbsp = ' '
  parser.on('text', appendText)
  parser.on('cdata', appendText)
  parser.on('opentag', ({ name, attributes }) => {
    if (!hasRoot) assertRootName(name)
    hasRoot = true
    openElements.push({ name, attributes, text: '', children: [] })
  })
  parser.on('closetag', () => {
    const element = openElements.pop()
    if (openElements.length === 1) endedElements.push(element)
    else openElements.at(-1)?.children.push(element)
  })
  parser.on('error', ({ message }) => {
    if (TOLERATED_ERROR_PATTERN.test(message)) return
    if (!hasRoot) throw new SourceError(NOT_XMLTV_MESSAGE)
    const cause = message.replace(/^\d+:\d+: /, '')
    throw new SourceError(`The file is not valid XML at line ${parser.line}: ${cause}`)
  })

  for await (const chunk of textChunks) {
    parser.write(chunk)
    yield endedElements.splice(0)
  }

  if (!hasRoot) throw new SourceError('The file is empty.')
  if (openElements.length > 0) throw new SourceError('The file is incomplete: </tv> is missing.')
}
