import { HOUR, reportDeadline, undeliveredDeadline } from "@repasse/domain";
import { expect, it } from "vitest";
import { PASSWORD, refusal } from "./support/scene";

export function accountsContract() {
  it("cleans a sign-up, and names each bad field", async ({ scene: { guest, buyer, tag } }) => {
    const typed = {
      name: " Caio  Melo ",
      email: ` Caio.${tag}@Example.COM`,
      password: PASSWORD,
      phone: "+55 (21) 99876-5432",
      instagram: "@Caio.Melo",
    };
    expect((await guest.signUp(typed)).user).toMatchObject({
      name: "Caio Melo",
      email: `caio.${tag}@example.com`,
      phone: "+5521998765432",
      instagram: "caio.melo",
      pixKey: null,
    });
    expect(await refusal(guest.signUp({ ...typed, email: buyer.user.email }))).toEqual({
      email: "email_taken",
    });
    expect(await refusal(guest.signUp({ ...typed, phone: "3333-4444", password: "x" }))).toEqual({
      phone: "phone_invalid",
      password: "password_length",
    });
  });

  it("signs in and out", async ({ scene: { guest, buyer, connect } }) => {
    const { email } = buyer.user;
    expect(await refusal(guest.getMe())).toBe("unauthorized");
    expect(await refusal(guest.signIn({ email, password: "wrong" }))).toBe("wrong_credentials");
    const stranger = { email: `x${email}`, password: PASSWORD };
    expect(await refusal(guest.signIn(stranger))).toBe("wrong_credentials");

    const second = connect((await guest.signIn({ email, password: PASSWORD })).token);
    await buyer.signOut();
    expect(await refusal(buyer.getMe())).toBe("unauthorized");
    expect(await second.getMe()).toEqual(buyer.user);
  });

  it("ends a session from another, and again without complaint", async ({ scene }) => {
    const { guest, buyer, connect } = scene;
    const { token } = await guest.signIn({ email: buyer.user.email, password: PASSWORD });
    await guest.signOut(token);
    await buyer.signOut(token);
    expect(await refusal(connect(token).getMe())).toBe("unauthorized");
    expect((await buyer.getMe()).id).toBe(buyer.user.id);
  });

  it("names the sale that must be sent first", async ({ scene: { seller, list, buy } }) => {
    await buy(await list());
    const { id, deliverBy } = await buy(await list({ delivery: "within_24h" }));
    expect(await seller.getMe()).toMatchObject({
      salesToSend: 2,
      nextToSend: { orderId: id, qty: 2, deliverBy },
    });
  });

  it("tells the app the server's time with every reply", async ({ scene: { backend } }) => {
    const before = await backend.advance(HOUR);
    const times: Date[] = [];
    const onReply = ({ serverTime }: { serverTime: Date }) => times.push(serverTime);
    const api = backend.connect({ token: () => null, onReply });
    await api.getSupport();
    await refusal(api.getMe());
    expect(times.map((time) => time >= before)).toEqual([true, true]);
  });

  it("asks for the password to change the e-mail or the password", async ({ scene }) => {
    const { guest, buyer, seller, connect } = scene;
    const { email } = buyer.user;
    const other = connect((await guest.signIn({ email, password: PASSWORD })).token);
    const edited = await buyer.editProfile({ email, phone: "21 99876-5432", instagram: "" });
    expect(edited).toMatchObject({ email, phone: "+5521998765432", instagram: null });

    const edit = { email: seller.user.email };
    expect(await refusal(buyer.editProfile(edit))).toEqual({ currentPassword: "required" });
    expect(await refusal(buyer.editProfile({ ...edit, currentPassword: "wrong" }))).toEqual({
      currentPassword: "password_wrong",
    });
    expect(await refusal(buyer.editProfile({ ...edit, currentPassword: PASSWORD }))).toEqual({
      email: "email_taken",
    });

    await buyer.editProfile({ password: "a newer one", currentPassword: PASSWORD });
    expect(await refusal(other.getMe())).toBe("unauthorized");
    expect(await buyer.getMe()).toEqual({ ...edited, unreadNotices: 1 });
    expect(await refusal(buyer.editProfile({ currentPassword: PASSWORD }))).toEqual({
      currentPassword: "password_wrong",
    });
  });

  it("takes a reset code once, and ends every session", async ({ scene }) => {
    const { backend, guest, buyer } = scene;
    const code = await backend.issueResetCode(buyer.user);
    const reset = { email: buyer.user.email, code: code.toLowerCase(), password: "a newer one" };
    expect((await guest.resetPassword(reset)).user.id).toBe(buyer.user.id);
    expect(await refusal(buyer.getMe())).toBe("unauthorized");
    expect(await refusal(guest.resetPassword(reset))).toEqual({ code: "reset_code_wrong" });
  });

  it("saves a Pix key that fits its type", async ({ scene: { seller, saveKey } }) => {
    expect(await seller.getPayoutSettings()).toEqual({
      pixKeyType: null,
      pixKey: null,
      pixKeyHeldUntil: null,
      earlyLimitCents: 2000_00,
      earlyPaidCents: 0,
      hasRefusedTransfer: false,
    });
    const edit = { pixKeyType: "cpf", pixKey: "12345678900", currentPassword: PASSWORD } as const;
    expect(await refusal(seller.savePayoutSettings(edit))).toEqual({ pixKey: "cpf_invalid" });
    const guess = { ...edit, pixKey: "12345678909", currentPassword: "wrong" };
    expect(await refusal(seller.savePayoutSettings(guess))).toEqual({
      currentPassword: "password_wrong",
    });
    expect(await saveKey()).toMatchObject({ pixKeyType: "cpf", pixKey: "12345678909" });
    expect(await seller.getPayoutSettings()).toMatchObject({
      pixKeyType: "cpf",
      pixKey: "12345678909",
    });
  });

  it("blocks deletion until orders and payouts have ended", async ({ scene }) => {
    const { backend, buyer, seller, list, buy, saveKey } = scene;
    const order = await buy(await list());
    expect((await seller.previewDeletion()).blockers).toMatchObject([
      {
        code: "order_paid",
        orderId: order.id,
        role: "seller",
        amountCents: 300_00,
        clearsAt: undeliveredDeadline(order.show).toISOString(),
      },
    ]);

    const { deliveredAt } = await seller.deliverOrder(order.id, { note: "Sent by Bia" });
    const clearsAt = reportDeadline(deliveredAt!).toISOString();
    await expect(buyer.deleteAccount()).rejects.toMatchObject({
      code: "order_delivered",
      details: { blockers: [{ role: "buyer", amountCents: 330_00, clearsAt }] },
    });

    await buyer.confirmOrder(order.id);
    expect(await buyer.previewDeletion()).toMatchObject({ ticketsAhead: 2, mayBeOwedCents: 0 });
    await buyer.deleteAccount();
    expect(await refusal(buyer.getMe())).toBe("unauthorized");
    expect(await seller.getOrder(order.id)).toMatchObject({
      deliveryEmail: null,
      deliveryNote: null,
      deliveryNoteRemoved: true,
    });
    await expect(seller.deleteAccount()).rejects.toMatchObject({
      code: "payout_pending",
      details: { blockers: [{ payoutWaitsFor: "key", clearsAt: null }] },
    });

    await saveKey();
    await backend.advance(HOUR);
    await seller.deleteAccount();
  });

  it("deletes an account with its listings and holds", async ({ scene }) => {
    const { guest, buyer, seller, list, reserve, signUp } = scene;
    const listing = await list({ quantityTotal: 3 });
    const order = await reserve(listing);
    expect(await seller.previewDeletion()).toMatchObject({
      blockers: [],
      listings: 1,
      holds: 1,
      unpaidCents: 0,
    });
    await seller.deleteAccount();
    expect(await refusal(guest.getListing(listing.id))).toBe("not_found");
    expect((await buyer.getOrder(order.id)).timeline.at(-1)?.cause).toBe("account_deleted");
    expect((await (await signUp("bia")).listOrders({ role: "seller" })).items).toEqual([]);
  });
}
