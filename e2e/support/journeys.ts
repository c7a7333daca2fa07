import { fill, press, see } from "./browser";
import { PASSWORD } from "./market";

// The steps that a person takes through the English screens.

/** Opens a section from the drawer. */
export async function goTo(page, section) {
  await press(page, "Open menu");
  await page.getByRole("navigation").getByText(section, { exact: true }).click();
}

/** From the Sign-in screen. */
export async function createAccount(page, { name, email, phone }) {
  await press(page, "Create account");
  await fill(page, "Name", name);
  await fill(page, "E-mail", email);
  await fill(page, "Mobile number", phone);
  await fill(page, "Password", PASSWORD);
  await press(page, "Create account");
}

/** From My Listings: two full tickets for the Floor, at R$150. */
export async function listTwoTickets(page, show) {
  await page.getByRole("button", { name: "New listing" }).first().click();
  await fill(page, "Search by show or city", show.name);
  await press(page, new RegExp(`^${show.name}`));
  await page.getByRole("group", { name: "Date" }).getByRole("button").first().click();
  await press(page, "Floor");
  await press(page, "Full");
  await press(page, "Increase quantity");
  await fill(page, "Price per ticket", "150");
  await press(page, "Publish listing");
  await see(page, "Your listing is on sale.");
}

/** From the Event screen. */
export async function chooseTwoTickets(page) {
  await press(page, /^Select Floor · Full/);
  await press(page, "Increase quantity");
  await press(page, "Continue");
}

export const paymentPage = (page) => page.frameLocator("iframe[title='Payment page']");

/** From Checkout. */
export async function payAtTheBank(page) {
  await press(page, "Pay");
  await press(paymentPage(page), "Pay at the sandbox bank", "link");
  await press(paymentPage(page), /^Pay/);
}
