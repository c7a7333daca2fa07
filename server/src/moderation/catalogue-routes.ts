import { invalid } from "@repasse/domain";
import { catalogueSchema, importPreviewSchema, importResultSchema } from "@repasse/domain/operator";
import { replies, type Routes } from "../http/routes";
import { importCatalogue, previewImport } from "./import";

const bodyLimit = 10 * 1024 * 1024;
/** As many as real points could fill the body with. Empty ones would fill the memory. */
const MAX_OBJECTS = 600_000;

function hasTooManyObjects(json: string): boolean {
  const opening = /[{[]/g;
  let count = 0;
  while (opening.test(json)) if (++count > MAX_OBJECTS) return true;
  return false;
}

export const catalogueImportRoutes: Routes = async (app, { context }) => {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeContentTypeParser("application/json");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, json, done) => {
      if (!hasTooManyObjects(json)) return parseJson(request, json, done);
      const body = `A catalogue can have at most ${MAX_OBJECTS} objects and lists. Split it.`;
      done(invalid({ body: "invalid" }, { body }));
    },
  );

  app.put(
    "/operator/catalogue",
    { bodyLimit, schema: { body: catalogueSchema, response: replies(importResultSchema) } },
    ({ body, operator }) => importCatalogue(context, body, { operatorId: operator.id }),
  );

  app.post(
    "/operator/catalogue/preview",
    { bodyLimit, schema: { body: catalogueSchema, response: replies(importPreviewSchema) } },
    ({ body }) => previewImport(context, body),
  );
};
