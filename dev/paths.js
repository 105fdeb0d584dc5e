import path from 'node:path'

export const PROJECT_DIRECTORY = path.dirname(import.meta.dirname)
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build')
export const LOGOS_DIRECTORY = path.join(import.meta.dirname, 'media', 'logos')
export const STILLS_DIRECTORY = path.join(import.meta.dirname, 'media', 'stills')

export const getStillPath = (still) => path.join(STILLS_DIRECTORY, `${still}.jpg`)
