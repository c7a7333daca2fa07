import { found, pageOf } from "@repasse/domain";
import {
  contentChangeSchema,
  contentSchema,
  searchableQuerySchema,
  showChangeSchema,
  showFormSchema,
  showRowSchema,
  showsQuerySchema,
  venueChangeSchema,
  venueFormSchema,
  venueRowSchema,
} from "@repasse/domain/operator";
import { eventParams, replies, type Routes } from "../http/routes";
import { importCatalogue } from "../moderation/import";
import { readContent, saveContent } from "./content";
import { findShowForm, listShows } from "./shows";
import { findVenueForm, listVenues } from "./venues";
import { refuseIfStale } from "./versions";

const bodyLimit = 4 * 1024 * 1024;
const NOTHING_ELSE = { venues: [], events: [], faq: [], pages: [] };

/** A show or a venue is saved as a catalogue of one, and so passes the same checks as an import. */
export const formRoutes: Routes = async (app, { context }) => {
  const { db } = context.database;

  app.get(
    "/operator/shows",
    { schema: { querystring: showsQuerySchema, response: replies(pageOf(showRowSchema)) } },
    ({ query }) => listShows(context, query),
  );
  app.get(
    "/operator/shows/:id",
    { schema: { params: eventParams, response: replies(showFormSchema) } },
    async ({ params }) => found(await findShowForm(db, params.id)),
  );
  app.put(
    "/operator/shows",
    { bodyLimit, schema: { body: showChangeSchema, response: replies(showFormSchema) } },
    async ({ body: { version, show }, operator }) => {
      await importCatalogue(
        context,
        { ...NOTHING_ELSE, events: [show] },
        {
          operatorId: operator.id,
          precondition: async (tx) => refuseIfStale(await findShowForm(tx, show.id), version),
        },
      );
      return found(await findShowForm(db, show.id));
    },
  );

  app.get(
    "/operator/venues",
    { schema: { querystring: searchableQuerySchema, response: replies(pageOf(venueRowSchema)) } },
    ({ query }) => listVenues(context, query),
  );
  app.get(
    "/operator/venues/:id",
    { schema: { params: eventParams, response: replies(venueFormSchema) } },
    async ({ params }) => found(await findVenueForm(db, params.id, context.clock.now())),
  );
  app.put(
    "/operator/venues",
    { bodyLimit, schema: { body: venueChangeSchema, response: replies(venueFormSchema) } },
    async ({ body: { version, venue }, operator }) => {
      await importCatalogue(
        context,
        { ...NOTHING_ELSE, venues: [venue] },
        {
          operatorId: operator.id,
          precondition: async (tx) =>
            refuseIfStale(await findVenueForm(tx, venue.id, context.clock.now()), version),
        },
      );
      return found(await findVenueForm(db, venue.id, context.clock.now()));
    },
  );

  app.get("/operator/content", { schema: { response: replies(contentSchema) } }, () =>
    readContent(db),
  );
  app.put(
    "/operator/content",
    { bodyLimit, schema: { body: contentChangeSchema, response: replies(contentSchema) } },
    ({ body, operator }) => saveContent(context, body, operator.id),
  );
};
