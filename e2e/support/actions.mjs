// The app ignores a press that follows another within 300 ms.
const PRESS_INTERVAL_MS = 320;

/** Presses the control whose accessibility label or text is `name`, a string or a RegExp. */
export async function pressControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
  await page.waitForTimeout(PRESS_INTERVAL_MS);
}

export async function typeText(page, label, text) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function waitForText(page, text) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Opens Design detail from the list. */
export async function openDesign(page, name = 'Grace Hopper') {
  await pressControl(page, new RegExp(`^${name}, `));
}

export async function openSampleBoardSettings(page) {
  await pressControl(page, 'Try a sample photo');
  await pressControl(page, 'Next');
  await waitForText(page, 'mm apart');
}
