import { serverApi } from './server-api.js'

const statusApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    pingServer: build.query({
      query: () => (client) => client.pingServer()
    }),
    getStatus: build.query({
      query: () => (client) => client.getStatus(),
      providesTags: ['Status']
    }),
    refreshGuide: build.mutation({
      query: () => (client) => client.refreshGuide(),
      invalidatesTags: ['Status']
    })
  })
})

export const { getStatus } = statusApi.endpoints
export const { usePingServerQuery, useRefreshGuideMutation } = statusApi
