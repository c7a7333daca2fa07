import { auditSchema } from "@repasse/domain/operator";
import { replies, type Routes } from "../http/routes";
import { audit } from "./audit";

export const booksRoutes: Routes = async (app, { context }) => {
  app.get("/operator/audit", { schema: { response: replies(auditSchema) } }, () => audit(context));
};
