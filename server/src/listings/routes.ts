import {
  IDEMPOTENCY_HEADER,
  listingEditSchema,
  listingSchema,
  listingsQuerySchema,
  newListingSchema,
  ownListingSchema,
  ownListingsQuerySchema,
  pageOf,
} from "@repasse/domain";
import {
  eventParams,
  idempotencyHeaders,
  noContent,
  recordParams,
  replies,
  type Routes,
} from "../http/routes";
import { sendShared } from "../http/shared-reads";
import { createListing, deleteListing, editListing } from "./manage";
import { listEventListings, readListingOnOffer } from "./on-offer";
import { listOwnListings, readOwnListing } from "./views";

export const browseListingRoutes: Routes = async (app, { context }) => {
  app.get(
    "/events/:id/listings",
    {
      schema: {
        params: eventParams,
        querystring: listingsQuerySchema,
        response: replies(pageOf(listingSchema)),
      },
    },
    ({ params, query }, reply) =>
      sendShared(reply, () => listEventListings(context, params.id, query)),
  );

  app.get(
    "/listings/:id",
    { schema: { params: recordParams, response: replies(listingSchema) } },
    ({ params }, reply) => sendShared(reply, () => readListingOnOffer(context, params.id)),
  );
};

export const sellerRoutes: Routes = async (app, { context }) => {
  app.get(
    "/listings",
    {
      schema: { querystring: ownListingsQuerySchema, response: replies(pageOf(ownListingSchema)) },
    },
    ({ session, query }) => listOwnListings(context, session.userId, query),
  );

  app.get(
    "/me/listings/:id",
    { schema: { params: recordParams, response: replies(ownListingSchema) } },
    ({ session, params }) =>
      readOwnListing(context, context.database.db, session.userId, params.id),
  );

  app.post(
    "/listings",
    {
      schema: {
        headers: idempotencyHeaders,
        body: newListingSchema,
        response: replies(ownListingSchema, 201),
      },
    },
    async ({ session, headers, body }, reply) =>
      reply
        .code(201)
        .send(await createListing(context, session.userId, body, headers[IDEMPOTENCY_HEADER])),
  );

  app.patch(
    "/listings/:id",
    {
      schema: {
        params: recordParams,
        body: listingEditSchema,
        response: replies(ownListingSchema),
      },
    },
    ({ session, params, body }) => editListing(context, session.userId, params.id, body),
  );

  app.delete(
    "/listings/:id",
    { schema: { params: recordParams, response: noContent } },
    async ({ session, params }, reply) => {
      await deleteListing(context, session.userId, params.id);
      return reply.code(204).send();
    },
  );
};
