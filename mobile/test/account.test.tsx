import AsyncStorage from "@react-native-async-storage/async-storage";
import { Refusal } from "@repasse/domain";
import { act, fireEvent } from "@testing-library/react-native";
import { Image } from "expo-image";
import { shareImageFile } from "@/lib/device/share-image";
import typedInput from "../../domain/test/fixtures/typed-input.json";
import {
  backend,
  buy,
  fill,
  goOffline,
  goOnline,
  launch,
  line,
  list,
  market,
  PASSWORD,
  person,
  phone,
  press,
  restart,
  screen,
  see,
} from "./support";

const button = (name) => screen.getByRole("button", { name });
const HOME = "Find your next show";

async function signIn(email, password = PASSWORD) {
  await fill("E-mail", email);
  await fill("Password", password);
  await press("Sign in");
}

describe("signing in and up", () => {
  test("a wrong password is told inline, and the right one leads to Home", async () => {
    const ana = await person("Ana Prado");
    await launch();
    await press("Sign in");
    await signIn(" Ana@Example.com ", "not my password");
    await see("Wrong e-mail or password. Try again.");
    await signIn(ana.email);
    await see(HOME);
    expect(JSON.parse(phone.keychain.get("repasse.session")).userId).toBe(ana.id);
  });

  test("sign-up names each fault beside its field, and keeps what was typed", async () => {
    await person("Ana Prado");
    await launch({ url: "repasse://sign-up" });
    await fill("Mobile number", "(11) 3333-4444");
    await fill("Password", "short");
    await press("Create account");
    expect(screen.getAllByText("Fill in this field.")).toHaveLength(2);
    await see(/^Enter a Brazilian mobile number/);
    await see("Use 8 to 128 characters.");
    expect(line.calls).not.toContain("signUp");

    await fill("Name", "Ana Souza");
    await fill("E-mail", "ana@example.com");
    await fill("Mobile number", "11987654321");
    await fill("Password", PASSWORD);
    await press("Create account");
    await see("This e-mail already has an account.");

    await press("Back");
    await press("Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ana Souza");
    await press("Back");
    await press("Discard");
    await see(HOME);
  });

  test("signing up on the way to a screen continues to it, with one request for two taps", async () => {
    await launch({ url: "repasse://payout-settings" });
    await press("Create account");
    await fill("Name", "Ana Prado");
    await fill("E-mail", "ana@example.com");
    await fill("Mobile number", "11987654321");
    await fill("Password", PASSWORD);
    const create = button("Create account");
    await act(async () => [fireEvent.press(create), fireEvent.press(create)]);
    await see("Payout settings");
    expect(line.calls.filter((call) => call === "signUp")).toHaveLength(1);
  });

  test("a forgotten password is reset with a code, which ends other sessions", async () => {
    const ana = await person("Ana Prado");
    await launch({ url: "repasse://sign-in" });
    await fill("E-mail", ana.email);
    await press("Forgot password?");
    await press("Send code");
    await press("Contact support");
    expect(phone.openedUrls).toEqual([(await ana.api.getSupport()).profileUrl]);

    await fill("One-time code", "WRONG");
    await fill("New password", "a new password");
    await press("Set new password");
    await see("That code is wrong or has expired.");
    await fill("One-time code", ` ${backend.issueResetCode(ana.id).toLowerCase()} `);
    await press("Set new password");
    await see(HOME);
    await expect(ana.api.getMe()).rejects.toMatchObject({ status: 401 });
  });
});

describe("Account and Help", () => {
  test("the e-mail and the password change only with the current password", async () => {
    const ana = await person("Ana Prado");
    await launch({ as: ana, url: "repasse://account" });
    expect(screen.queryByLabelText("Current password")).toBeNull();
    await fill("E-mail", "prado@example.com");
    await fill("Current password", "a guess");
    await press("Save changes");
    await see("That isn't your current password.");
    await fill("Current password", PASSWORD);
    await press("Save changes");
    await see("Changes saved.");
    expect(screen.queryByLabelText("Current password")).toBeNull();

    await press("Change password");
    await fill("Current password", PASSWORD);
    await fill("New password", "a new password");
    await press("Save");
    await see(/^Password changed/);
    await press("Sign out");
    await press("Sign in");
    await signIn("prado@example.com", "a new password");
    await see(HOME);
  });

  const FIELDS = { phone: "Mobile number", email: "E-mail", instagram: "Instagram (optional)" };

  test.each(["pasted", "typed key by key"])("contact details are right when %s", async (way) => {
    const ana = await person("Ana Prado");
    await launch({ as: ana, url: "repasse://account" });
    const cases = typedInput.filter(({ field }) => field in FIELDS);
    const outcomes = [];
    for (const { field, input } of cases) {
      const other = { email: "other@example.com", phone: "21999990000", instagram: "other" };
      await ana.api.editProfile({ ...other, currentPassword: PASSWORD });
      await act(() => screen.UNSAFE_getAllByProps({ refreshing: false }).at(-1).props.onRefresh());

      const box = screen.getByLabelText(FIELDS[field]);
      fireEvent.changeText(box, "");
      for (const keys of way === "pasted" ? [input] : input) {
        fireEvent.changeText(box, box.props.value + keys);
      }
      const password = screen.queryByLabelText("Current password");
      if (password) fireEvent.changeText(password, PASSWORD);
      await act(async () => fireEvent(box, "blur"));
      await act(async () => fireEvent(screen.getByLabelText(FIELDS.instagram), "submitEditing"));
      if (password) await act(async () => fireEvent(password, "submitEditing"));

      const saved = (await ana.api.getMe())[field];
      const isRefused =
        box.props["aria-invalid"] &&
        saved === (field === "phone" ? "+5521999990000" : other[field]);
      outcomes.push({ field, input, expect: isRefused ? "reject" : saved });
      if (isRefused) fireEvent.changeText(box, other[field]);
    }
    expect(outcomes).toEqual(cases);
  });

  test("Help shows the FAQ in the user's language, also offline", async () => {
    const entry = (language, question, answer) => ({
      id: `fee-${language}`,
      language,
      question,
      answer,
      order: 1,
    });
    backend.addCatalogue({
      faq: [entry("en", "What is the fee?", "10%."), entry("pt-BR", "Qual é a taxa?", "São 10%.")],
    });
    await launch({ language: "pt-BR", url: "repasse://help" });
    await goOffline();
    await restart({ url: "repasse://help" });
    expect(screen.queryByText("São 10%.")).toBeNull();
    await press("Qual é a taxa?");
    await see("São 10%.");
    expect(screen.queryByText("What is the fee?")).toBeNull();
  });
});

describe("deleting the account", () => {
  const open = (as, language?) => launch({ as, language, url: "repasse://delete-account" });

  async function confirm() {
    await fill("Type DELETE to confirm", "DELETE");
    await press("Delete account");
  }

  async function expectCleanDevice(user) {
    expect([...phone.keychain.keys()]).toEqual([]);
    const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    for (const trace of [user.id, user.token, user.email]) expect(stored).not.toContain(trace);
    expect(shareImageFile().exists).toBe(false);
    expect(Image.clearDiskCache).toHaveBeenCalled();
  }

  test("every blocker is listed with how it clears, on both sides", async () => {
    const { ana, bia, listing } = await market({ quantityTotal: 10 });
    for (const status of ["paid", "delivered", "disputed", "completed"])
      await buy(ana, listing, status);

    await open(ana);
    await see("3 things to settle first");
    await see(/If they aren't sent by Mon 15 Mar, 21:00, you are refunded\.$/);
    await see(/it clears by itself on Fri 5 Mar, 14:00\.$/);
    await see("Purchase in dispute");
    expect(screen.getAllByText("Maré Alta · 2 × Floor · R$330.00")).toHaveLength(3);
    expect(button("Delete account")).toBeDisabled();
    expect(screen.queryByLabelText("Type DELETE to confirm")).toBeNull();

    await restart({ as: bia, url: "repasse://delete-account" });
    await see("4 things to settle first");
    for (const title of ["Sale to deliver", "Sale awaiting confirmation", "Sale in dispute"])
      await see(title);
    await see("Payout of R$300.00");
    await press("Add Pix key");
    await see("Payout settings");
  });

  test("a blocker leads to its order, and is gone on return once settled", async () => {
    const { ana, listing } = await market();
    const order = await buy(ana, listing, "delivered");
    await open(ana);
    await press("View order");
    await see("Your ticket");
    await ana.api.confirmOrder(order.id);
    await press("Back");
    await see("This can't be undone");
  });

  test("a payment that lands after the screen has loaded blocks in the same way", async () => {
    const { ana, listing } = await market();
    const order = await buy(ana, listing, "reserved");
    await open(ana);
    await see("1 unpaid reservation will be cancelled");
    backend.pay(order.id);
    line.slow("previewDeletion");
    await confirm();
    await see("1 thing to settle first");
    await see("Purchase awaiting delivery");
    expect(phone.keychain.size).toBe(1);
  });

  test("it asks for the word in the user's language, forgiving case and spaces", async () => {
    const { bia } = await market();
    await list(bia);
    await open(bia, "pt-BR");
    await see("Seus 2 anúncios serão removidos");
    await fill("Digite EXCLUIR para confirmar", "DELETE");
    expect(button("Excluir conta")).toBeDisabled();
    await fill("Digite EXCLUIR para confirmar", " ex cluir ");
    expect(button("Excluir conta")).toBeEnabled();

    await goOffline();
    await see("Você está sem conexão. Conecte-se para fazer isso.");
    expect(button("Excluir conta")).toBeDisabled();
    await goOnline();
    await press("Excluir conta");
    await see("Sua conta foi excluída");
  });

  test("money still owed is shown first, and its reference is given afterwards", async () => {
    const { ana, bia, listing } = await market();
    const order = await buy(ana, listing, "completed");
    backend.setTransfer(order.id, "payout", { status: "failed" });
    const { claimReference } = await bia.api.previewDeletion();
    shareImageFile().create();
    await open(bia);
    await see("We still owe you R$300.00");
    expect(button("Check Pix key")).toBeEnabled();
    await confirm();

    await see("Your account is deleted");
    await see(/^R\$300.00 won't be sent by itself/);
    await press("Copy reference");
    expect(phone.clipboard).toBe(claimReference);
    await expectCleanDevice(bia);
    await expect(bia.api.getMe()).rejects.toMatchObject({ status: 401 });
    await press("Back to Home");
    await see(HOME);
  });

  test("tickets for a show to come lose their protection, and a cancelled one may be owed", async () => {
    const { ana, listing } = await market();
    const order = await buy(ana, listing, "completed");
    backend.setTransfer(order.id, "payout", { status: "paid" });
    const { claimReference } = await ana.api.previewDeletion();
    await open(ana);
    await see("Your protection ends for 2 tickets");
    backend.setEventStatus("mare-alta", "cancelled");
    await restart({ url: "repasse://delete-account" });
    await see("You may be owed R$330.00");
    await confirm();
    await see(/^To ask about the R\$330.00 of your cancelled show/);
    await see(claimReference);
  });

  test("with the reply lost, it finds out that the account is gone", async () => {
    const ana = await person("Ana Prado");
    await open(ana);
    line.loseReply("deleteAccount");
    await confirm();
    await see("Your account is deleted");
    await expectCleanDevice(ana);
  });

  test("with no reply at all, it signs out and does not claim that the account is gone", async () => {
    const ana = await person("Ana Prado");
    await open(ana);
    line.offline = true;
    await confirm();
    await see("We couldn't confirm the deletion");
    await expectCleanDevice(ana);
  });

  test("when the server fails and the account remains, it says so and can be tried again", async () => {
    await open(await person("Ana Prado"));
    line.refuse("deleteAccount", new Refusal("unavailable"));
    await confirm();
    await see("Repasse is unavailable right now. Try again shortly.");
    await press("Delete account");
    await see("Your account is deleted");
  });

  test("killed before the reply, the app is clean after its next start", async () => {
    const ana = await person("Ana Prado");
    await open(ana);
    line.slow("deleteAccount");
    await confirm();
    await restart();
    await see("Your session has ended. Sign in again.");
    await expectCleanDevice(ana);
  });
});
