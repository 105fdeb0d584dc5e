import { createSlice, nanoid } from '@reduxjs/toolkit'

/** The short message at the bottom of the screen. A new one replaces the previous one. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    showToast: {
      prepare: (message) => ({ payload: { id: nanoid(), message } }),
      reducer: (state, action) => action.payload
    },
    dismissToast: () => null
  }
})

export const { showToast, dismissToast } = toastSlice.actions
export const selectToast = (state) => state.toast
