export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Ignores the screens below the top of the stack, which stay in the DOM. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

/** Types one set on the Scoring screen and saves it. */
export async function saveSet(page, setNumber, pointsByName) {
  for (const [name, points] of Object.entries(pointsByName)) {
    await page.getByLabel(`Set ${setNumber} points for ${name}`).fill(String(points));
  }
  await pressButton(page, `Save set ${setNumber}`);
}
