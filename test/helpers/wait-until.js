// The server's tests own this helper, because they import nothing from outside server/.
export { waitUntil } from '../../server/test/helpers/wait-until.js'
