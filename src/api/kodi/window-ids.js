/** Values of `currentwindow.id` in the result of `GUI.GetProperties`. */
export const WINDOW_IDS = {
  keyboard: 10103,
  okDialog: 12002,
  fullscreenVideo: 12005
}
