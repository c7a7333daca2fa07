import { settlementSchema, transferSchema } from "@repasse/domain/operator";
import { recordParams, replies, type Routes } from "../http/routes";
import { handBackTransfer, settleTransfer, takeTransfer } from "./by-hand";

const oneTransfer = { params: recordParams, response: replies(transferSchema) };

export const transferRoutes: Routes = async (app, { context }) => {
  app.post("/operator/transfers/:id/take", { schema: oneTransfer }, ({ params }) =>
    takeTransfer(context, params.id),
  );
  app.post("/operator/transfers/:id/hand-back", { schema: oneTransfer }, ({ params }) =>
    handBackTransfer(context, params.id),
  );
  app.post(
    "/operator/transfers/:id/settle",
    { schema: { ...oneTransfer, body: settlementSchema } },
    ({ params, body }) => settleTransfer(context, params.id, body.endToEndId),
  );
};
