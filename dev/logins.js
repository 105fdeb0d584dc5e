export const AIRCHECK_LOGIN = { username: 'demo', password: 'aircheck-demo' }
export const ARGUS_LOGIN = { username: 'argus', password: 'argus-demo' }
export const KODI_LOGIN = { username: 'kodi', password: 'kodi-demo' }
