import { faqQuerySchema, languageFor, legalSchema } from "@repasse/domain";
import { replies, type Routes } from "../http/routes";
import { readLegal } from "./legal";

export const contentRoutes: Routes = async (app, { context }) => {
  app.get(
    "/legal",
    {
      schema: {
        querystring: faqQuerySchema.pick({ language: true }),
        response: replies(legalSchema),
      },
    },
    ({ query }) => readLegal(context, languageFor(query.language)),
  );
};
