import { serverApi } from './server-api.js'

const programsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listCurrentPrograms: build.query({
      query: () => (client) => client.listCurrentPrograms(),
      providesTags: ['Programs']
    }),
    listPrograms: build.query({
      query: ({ from, to, channelIds }) => (client) =>
        client.listPrograms({ from, to, channelIds }),
      providesTags: ['Programs']
    }),
    searchPrograms: build.query({
      query: ({ query }) => (client) => client.searchPrograms({ query }),
      providesTags: ['Programs']
    }),
    getProgram: build.query({
      query: ({ programId }) => (client) => client.getProgram({ programId }),
      providesTags: ['Programs']
    }),
    listOtherAirings: build.query({
      query: ({ programId }) => (client) => client.listOtherAirings({ programId }),
      providesTags: ['Programs']
    })
  })
})

export const {
  listCurrentPrograms, listPrograms, searchPrograms, getProgram, listOtherAirings
} = programsApi.endpoints
