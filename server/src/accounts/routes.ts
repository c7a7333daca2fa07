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
import { z } from "zod";
import { addressOf } from "../http/guards";
import { noContent, recordParams, replies, type Routes } from "../http/routes";
import { recordAction } from "../journal/actions";
import { deleteAccount } from "./deletion";
import { previewDeletion } from "./deletion-preview";
import { exportUser } from "./export";
import { readMe } from "./me";
import { resetPassword } from "./password-reset";
import { readPayoutSettings, savePayoutSettings } from "./payout-settings";
import { editProfile } from "./profile";
import { endSession } from "../sign-in/sessions";
import { signIn, signUp } from "./sign-in";
import { countTry } from "../sign-in/throttle";

const exportReplies = replies(z.looseObject({}).describe("All that is stored about the user"));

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

  app.get("/me/export", { schema: { response: exportReplies } }, async ({ session }) => {
    await countTry(context, { kind: "export", subject: session.userId });
    return exportUser(context, session.userId);
  });

  app.get("/me/deletion", { schema: { response: replies(deletionPreviewSchema) } }, ({ session }) =>
    previewDeletion(context, db, session.userId),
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

export const exportRoutes: Routes = async (app, { context }) => {
  app.get(
    "/operator/users/:id/export",
    { schema: { params: recordParams, response: exportReplies } },
    async ({ params, operator }) => {
      const data = await exportUser(context, params.id);
      await context.database.transaction((tx) =>
        recordAction(tx, {
          action: "export_user",
          operatorId: operator.id,
          subject: params.id,
          at: data.exportedAt,
        }),
      );
      return data;
    },
  );
};
