import { doubleClick } from "./support/fingers";
import { expect, test } from "./support/fixtures";

test("a double click on the timer's Start leaves it running", async ({
  captain,
  page,
}) => {
  await captain.open("/timer");
  await doubleClick(page.getByRole("button", { name: "Start" }));
  await expect(page.getByRole("timer")).not.toHaveText("2:30");
  await page.getByRole("button", { name: "Pause" }).click();
  await expect(page.getByText("Paused")).toBeVisible();
});
