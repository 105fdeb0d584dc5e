import supertest from 'supertest'

/** Returns a supertest agent that is logged in and takes paths relative to /api/v1. */
export function createApiAgent (origin, { authUsername, authPassword }) {
  return supertest.agent(`${origin}/api/v1`).auth(authUsername, authPassword)
}

/** Resolves with the body of a GET request, and rejects unless its status is 200. */
export async function getJson (server, path, query = {}) {
  const { body } = await server.api.get(path).query(query).expect(200)
  return body
}
