import {
  deletionPreviewSchema,
  passwordResetSchema,
  payoutSettingsEditSchema,
  payoutSettingsSchema,
  profileEditSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from "@repasse/domain";
import { addressOf } from "../http/guards";
import { noContent, replies, type Routes } from "../http/routes";
import { deleteAccount, previewDeletion } from "./deletion";
import { readMe } from "./me";
import { resetPassword } from "./password-reset";
import { editProfile, readPayoutSettings, savePayoutSettings } from "./profile";
import { endSession } from "../sign-in/sessions";
import { signIn, signUp } from "./sign-in";
import { countTry } from "../sign-in/throttle";

export const signInRoutes: Routes = async (app, { context }) => {
  app.post(
    "/auth/signup",
    { schema: { body: signUpSchema, response: replies(sessionSchema, 201) } },
    async (request, reply) => {
      await countTry(context, { kind: "sign_up", address: addressOf(request) });
      return reply.code(201).send(await signUp(context, request.body));
    },
  );

  app.post(
    "/auth/login",
    { schema: { body: signInSchema, response: replies(sessionSchema) } },
    (request) => signIn(context, request.body, addressOf(request)),
  );

  app.post(
    "/auth/reset",
    { schema: { body: passwordResetSchema, response: replies(sessionSchema) } },
    (request) => resetPassword(context, request.body, addressOf(request)),
  );
};

export const accountRoutes: Routes = async (app, { context }) => {
  const { db } = context.database;

  app.post("/auth/logout", { schema: { response: noContent } }, async ({ session }, reply) => {
    await endSession(context, session.tokenHash);
    return reply.code(204).send();
  });

  app.get("/me", { schema: { response: replies(userSchema) } }, ({ session }) =>
    readMe(context, db, session.userId),
  );

  app.patch(
    "/me",
    { schema: { body: profileEditSchema, response: replies(userSchema) } },
    ({ session, body }) => editProfile(context, session, body),
  );

  app.get("/me/deletion", { schema: { response: replies(deletionPreviewSchema) } }, ({ session }) =>
    previewDeletion(context, session.userId),
  );

  app.delete("/me", { schema: { response: noContent } }, async ({ session }, reply) => {
    await deleteAccount(context, session.userId);
    return reply.code(204).send();
  });

  app.get(
    "/payout-settings",
    { schema: { response: replies(payoutSettingsSchema) } },
    ({ session }) => readPayoutSettings(context, session.userId),
  );

  app.put(
    "/payout-settings",
    { schema: { body: payoutSettingsEditSchema, response: replies(payoutSettingsSchema) } },
    ({ session, body }) => savePayoutSettings(context, session.userId, body),
  );
};
