/** Presses the first button whose name contains `name`. */
export function pressFirstButton (page, name) {
  return page.getByRole('button', { name }).first().click()
}

export function rotateViewport (page) {
  const { width, height } = page.viewportSize()
  return page.setViewportSize({ width: height, height: width })
}
