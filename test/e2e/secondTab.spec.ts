import { expect, test } from "./support/fixtures";

test("a second tab says that the notebook is open and takes over when the first closes", async ({
  app,
  context,
}) => {
  await app.open();
  const secondTab = await context.newPage();

  await secondTab.goto(app.page.url());
  await expect(secondTab.getByText("Your notebook is open in another tab")).toBeVisible();

  await app.page.close();
  await expect(secondTab.getByText("Welcome to Ledgerline")).toBeVisible();
});
