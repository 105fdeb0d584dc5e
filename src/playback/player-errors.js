/** Returns the `title` and `message` for an error of the phone's video player. */
export function describePlayerError ({ code, message }) {
  if (code !== 'no_player') return { title: 'Player did not open', message }
  return {
    title: 'No player found',
    message: 'Install a video player that plays .ts files from network shares'
  }
}
