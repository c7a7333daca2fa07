import {
  auditSchema,
  booksFileQuerySchema,
  booksSchema,
  periodSchema,
} from "@repasse/domain/operator";
import { replies, type Routes } from "../http/routes";
import { audit } from "./audit";
import { readBooks } from "./period";
import { writeBooksFile } from "./spreadsheet";

export const booksRoutes: Routes = async (app, { context }) => {
  app.get("/operator/audit", { schema: { response: replies(auditSchema) } }, () => audit(context));

  app.get(
    "/operator/books",
    { schema: { querystring: periodSchema, response: replies(booksSchema) } },
    ({ query }) => readBooks(context, query),
  );

  app.get(
    "/operator/books.csv",
    { schema: { querystring: booksFileQuerySchema } },
    ({ query }, reply) => {
      const { name, content } = writeBooksFile(context, query, query.language);
      return reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", `attachment; filename="${name}"`)
        .send(content);
    },
  );
};
