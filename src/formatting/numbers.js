const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB', 'PB']

/** Returns a size in decimal units: `640 MB`, `3.1 GB` or `1.2 TB`. */
export function formatBytes (byteCount) {
  let value = byteCount
  let unitIndex = 0
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000
    unitIndex += 1
  }
  const fractionDigits = value < 10 ? 1 : 0
  return `${Number(value.toFixed(fractionDigits))} ${BYTE_UNITS[unitIndex]}`
}

/** Returns `1 program` or `1,204 programs`. */
export function formatCount (count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`
}
