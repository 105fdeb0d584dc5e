const LOGIN_PATTERN = /^(\w+:\/\/)[^/]*@/
// A password with an unencoded slash: the colon after the first name starts no port number.
const LOGIN_WITH_SLASH_PATTERN = /^(\w+:\/\/)[^/:[]*:(?!\d+\/).*@/

/**
 * Returns `url` without its `username:password@` part. An `@` in the path stays.
 * @param {string} url
 */
export function removeCredentials (url) {
  const pattern = LOGIN_PATTERN.test(url) ? LOGIN_PATTERN : LOGIN_WITH_SLASH_PATTERN
  return url.replace(pattern, '$1')
}
