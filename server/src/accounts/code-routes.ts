import { confirmEmailSchema, forgotSchema } from "@repasse/domain";
import { addressOf } from "../http/guards";
import { noContent, type Routes } from "../http/routes";
import { confirmEmail, resendConfirmation } from "./confirm-email";
import { askForResetCode } from "./password-reset";

export const codeRoutes: Routes = async (app, { context }) => {
  app.post(
    "/auth/forgot",
    { schema: { body: forgotSchema, response: noContent } },
    async (request, reply) => {
      await askForResetCode(context, request.body.email, addressOf(request));
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/confirm-email",
    { schema: { body: confirmEmailSchema, response: noContent } },
    async (request, reply) => {
      await confirmEmail(context, request.body.code, addressOf(request));
      return reply.code(204).send();
    },
  );
};

export const resendRoutes: Routes = async (app, { context }) => {
  app.post(
    "/auth/resend-confirmation",
    { schema: { response: noContent } },
    async ({ session }, reply) => {
      await resendConfirmation(context, session.userId);
      return reply.code(204).send();
    },
  );
};
