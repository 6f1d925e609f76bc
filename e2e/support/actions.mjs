/** Presses the control whose accessibility label or text is `name`, a string or a RegExp. */
export async function pressControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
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
