import { serverApi } from './server-api.js'

// A changed plan moves the guide's dots and can start, stop or expire a recording.
const PLAN_TAGS = ['Schedules', 'Upcoming', 'Programs', 'ActiveRecordings', 'Recordings']

const schedulesApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listSchedules: build.query({
      query: () => (client) => client.listSchedules(),
      providesTags: ['Schedules']
    }),
    getSchedule: build.query({
      query: ({ scheduleId }) => (client) => client.getSchedule({ scheduleId }),
      providesTags: ['Schedules']
    }),
    previewSchedule: build.query({
      query: ({ schedule }) => (client) => client.previewSchedule({ schedule }),
      keepUnusedDataFor: 0
    }),
    listUpcomingRecordings: build.query({
      query: () => (client) => client.listUpcomingRecordings(),
      providesTags: ['Upcoming']
    }),
    createSchedule: build.mutation({
      query: ({ schedule }) => (client) => client.createSchedule({ schedule }),
      invalidatesTags: PLAN_TAGS
    }),
    updateSchedule: build.mutation({
      query: ({ schedule, changes }) => (client) => client.updateSchedule({ schedule, changes }),
      invalidatesTags: PLAN_TAGS
    }),
    deleteSchedule: build.mutation({
      query: ({ scheduleId }) => (client) => client.deleteSchedule({ scheduleId }),
      invalidatesTags: PLAN_TAGS
    }),
    cancelProgram: build.mutation({
      query: ({ programId }) => (client) => client.cancelProgram({ programId }),
      invalidatesTags: PLAN_TAGS
    }),
    restoreProgram: build.mutation({
      query: ({ programId }) => (client) => client.restoreProgram({ programId }),
      invalidatesTags: PLAN_TAGS
    })
  })
})

export const {
  listSchedules,
  getSchedule,
  previewSchedule,
  listUpcomingRecordings,
  createSchedule,
  updateSchedule
} = schedulesApi.endpoints
export const {
  useCreateScheduleMutation,
  useUpdateScheduleMutation,
  useDeleteScheduleMutation,
  useCancelProgramMutation,
  useRestoreProgramMutation
} = schedulesApi
