import { basename, dirname } from "node:path";
import staticFiles from "@fastify/static";
import { Refusal } from "@repasse/domain";
import type { Routes } from "../http/routes";
import { OFFICE_DIR } from "../paths";

/** The back office routes in the browser, so each of its pages gets its index.html. */
export const officeFileRoutes: Routes = async (app) => {
  await app.register(staticFiles, {
    root: OFFICE_DIR,
    serve: false,
    dotfiles: "ignore",
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) => {
      // The build puts a hash of its content in the name of each file in assets.
      const isHashed = basename(dirname(path)) === "assets";
      reply.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
      reply.header("x-robots-tag", "noindex");
    },
  });

  app.get<{ Params: { name: string } }>("/office/assets/:name", ({ params }, reply) => {
    if (!/^\w[\w.-]*$/.test(params.name)) throw new Refusal("not_found");
    return reply.sendFile(`assets/${params.name}`);
  });
  for (const path of ["/office", "/office/*"]) {
    app.get(path, (_, reply) => reply.sendFile("index.html"));
  }
};
