export const AIRCHECK_LOGIN = { username: 'demo', password: 'aircheck-demo' }
export const KODI_LOGIN = { username: 'kodi', password: 'kodi-demo' }
