import AsyncStorage from "@react-native-async-storage/async-storage";
import { Refusal } from "@repasse/domain";
import { confirmationCodeFor } from "@/lib/api/memory/users";
import { rootNavigation } from "@/lib/navigation/screens";
import {
  backend,
  buy,
  fill,
  goOffline,
  goOnline,
  launch,
  line,
  market,
  openLink,
  PASSWORD,
  person,
  phone,
  press,
  restart,
  screen,
  see,
} from "./support";

const currentRoute = () => rootNavigation.getCurrentRoute();
const HOME = "Find your next show";
const UNREACHABLE = /^We couldn't reach Repasse/;

async function signIn({ email }) {
  await fill("E-mail", email);
  await fill("Password", PASSWORD);
  await press("Sign in");
}

async function fillSignUp(email) {
  await fill("Name", "Ana Prado");
  await fill("E-mail", email);
  await fill("Mobile number", "11987654321");
  await fill("Password", PASSWORD);
}

/** Taps once with the reply lost, and again once the app is back online. */
async function tapTwice(call, button) {
  line.loseReply(call);
  await press(button);
  await goOffline();
  await goOnline();
  await see(UNREACHABLE);
  await press(button);
}

describe("coming back after signing in", () => {
  const url = "repasse://e/mare-alta?sector=floor&type=Full";
  const chosen = {
    name: "Event",
    params: { eventId: "mare-alta", sectorId: "floor", ticketType: "Full" },
  };

  test("from Event's top bar, through Sign-up too", async () => {
    await market();
    await launch({ url });
    await press("Sign in");
    await press("Create account");
    await fillSignUp("new@example.com");
    await press("Create account");
    expect(currentRoute()).toMatchObject(chosen);
  });

  test("from a link that was opened with an expired sign-in", async () => {
    const { ana } = await market();
    await ana.api.signOut();
    await launch({ as: ana, url });
    await see("Your session has ended. Sign in again.");
    await signIn(ana);
    expect(currentRoute()).toMatchObject(chosen);
  });

  test("from a mailed reset link, on the way to deleting the account", async () => {
    const ana = await person("Ana Prado");
    await launch({ url: "repasse://delete-account" });
    await see("Delete your Repasse account");
    await fill("E-mail", ana.email);
    await press("Forgot password?");
    await press("Send code");
    await restart({
      url: `repasse://reset-password?code=${backend.issueResetCode(ana.id)}&email=${ana.email}`,
    });
    await fill("New password", "a new password");
    await press("Set new password");
    await see("This can't be undone");
  });

  test("a deletion with an expired sign-in asks to sign in, and deletes nothing", async () => {
    const ana = await person("Ana Prado");
    await launch({ as: ana, url: "repasse://delete-account" });
    await fill("Type DELETE to confirm", "DELETE");
    await ana.api.signOut();
    await press("Delete account");
    await see("Your session has ended. Sign in again.");
    await signIn(ana);
    await see("This can't be undone");
  });
});

describe("tapping again after a lost reply", () => {
  test("signs up", async () => {
    await launch({ url: "repasse://sign-up" });
    await fillSignUp("ana@example.com");
    await tapTwice("signUp", "Create account");
    await see(HOME);
    expect(phone.keychain.has("repasse.session")).toBe(true);
  });

  test("resets the password", async () => {
    const { id, email } = await person("Ana Prado");
    await launch({
      url: `repasse://reset-password?code=${backend.issueResetCode(id)}&email=${email}`,
    });
    await fill("New password", "a new password");
    await tapTwice("resetPassword", "Set new password");
    await see(/^Password changed/);
  });

  test("changes the password", async () => {
    await launch({ as: await person("Ana Prado"), url: "repasse://account" });
    await press("Change password");
    await fill("Current password", PASSWORD);
    await fill("New password", "a new password");
    await tapTwice("editProfile", "Save");
    await see(/^Password changed/);
  });
});

describe("e-mail", () => {
  test("an address that has an account is offered the way in, and a mistyped one a fix", async () => {
    const ana = await person("Ana Prado");
    await launch({ url: "repasse://sign-up" });
    await fillSignUp("ana@example.con");
    await press("Fix: use ana@example.com");
    await press("Create account");
    await press("Forgot password?");
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(ana.email);
  });

  test("with no mail server, a forgotten password leads to support", async () => {
    jest
      .spyOn(line.api, "getSupport")
      .mockResolvedValue({ profileUrl: "https://example.com", mailEnabled: false });
    await launch({ url: "repasse://forgot-password" });
    await see(/^Tell support your account's e-mail/);
    expect(screen.queryByRole("button", { name: "Send code" })).toBeNull();
  });

  test("Account warns until the address is confirmed", async () => {
    const ana = await person("Ana Prado");
    await launch({ as: ana, url: "repasse://account" });
    await see("Our e-mails may not be reaching you");
    await openLink("repasse://confirm-email?code=WRONG");
    await see(/code is wrong/);
    await openLink(`repasse://confirm-email?code=${confirmationCodeFor(ana.email)}`);
    await see("Your e-mail is confirmed");
    await openLink("repasse://account");
    expect(screen.queryByText("Our e-mails may not be reaching you")).toBeNull();
  });
});

describe("what stays on the device", () => {
  test("a typed password is gone after leaving the screen, and the e-mail stays", async () => {
    await launch({ url: "repasse://sign-in" });
    await fill("E-mail", "ana@example.com");
    await fill("Password", PASSWORD);
    await press("Help");
    await press("Back");
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("");
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("ana@example.com");
  });

  test("a sign-out made offline reaches the server later, even after a restart", async () => {
    const ana = await person("Ana Prado");
    await launch({ as: ana, url: "repasse://account" });
    await goOffline();
    await press("Sign out");
    await restart();
    expect((await ana.api.getMe()).id).toBe(ana.id);
    await goOnline();
    await expect(ana.api.getMe()).rejects.toMatchObject({ status: 401 });
    expect(phone.keychain.size).toBe(0);
  });

  test("a token that outlived an uninstall is dropped", async () => {
    await launch({ as: await person("Ana Prado") });
    await restart();
    await screen.findByRole("button", { name: "Account" });
    await screen.unmountAsync();
    await AsyncStorage.clear();
    await launch();
    await screen.findByRole("button", { name: "Sign in" });
    expect(phone.keychain.size).toBe(0);
  });

  test("killed while paying, it starts at that order, unless a new link opens it", async () => {
    const { ana, listing } = await market();
    const order = await buy(ana, listing, "reserved");
    const url = `repasse://e/mare-alta?listing=${listing.id}`;
    for (const [restartedBy, name] of [
      [undefined, "Order"],
      [url, "Order"],
      ["repasse://help", "Help"],
    ]) {
      await launch({ as: ana, url });
      await openLink(`repasse://payment/${order.id}`);
      await restart({ url: restartedBy });
      expect(currentRoute().name).toBe(name);
      await restart();
      expect(currentRoute().name).toBe("Home");
      await screen.unmountAsync();
    }
  });
});

describe("Account", () => {
  test("saves only what was edited, so another device's change stays", async () => {
    const ana = await person("Ana Prado");
    await launch({ as: ana, url: "repasse://account" });
    await ana.api.editProfile({ phone: "21999990000" });
    await fill("Name", "a".repeat(101));
    await press("Save changes");
    await see("Use up to 100 characters.");
    await fill("Name", "Ana Souza");
    await press("Save changes");
    await press("Português");
    expect(await ana.api.getMe()).toMatchObject({
      name: "Ana Souza",
      phone: "+5521999990000",
      language: "pt-BR",
    });
  });

  test("hands the user's data to the share sheet", async () => {
    await launch({ as: await person("Ana Prado"), url: "repasse://account" });
    await press("Download my data");
    expect(phone.shared).toEqual([expect.stringMatching(/repasse\.json$/)]);
  });

  test("a lock-out says how long it lasts", async () => {
    await launch({ url: "repasse://sign-in" });
    line.refuse("signIn", new Refusal("too_many_requests", { retryAfterSeconds: 890 }));
    await signIn({ email: "ana@example.com" });
    await see("Too many tries. Try again in 15 min.");
  });

  test("the terms and the privacy page open with no account, from Help", async () => {
    await launch({ url: "repasse://help" });
    await press("Privacy");
    await screen.findByRole("heading", { name: "What we keep" });
    await openLink("repasse://terms");
    await see("The fee is 10%.");
  });
});
