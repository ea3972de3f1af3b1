/** Opens every fold of the screen in view. */
export async function unfold(phone) {
  // Reports draws its last card only after the first screenful.
  await phone.button('For the accountant').waitFor();
  const folded = phone.page.getByRole('button', { expanded: false }).and(phone.page.locator('[aria-expanded]'));
  while (await folded.count()) await folded.first().click();
}
