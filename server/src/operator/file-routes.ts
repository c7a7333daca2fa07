import { ownListingSchema, pageOf, pageQuerySchema } from "@repasse/domain";
import {
  debtSchema,
  orderFileSchema,
  orderRowSchema,
  orderRowsQuerySchema,
  personFileSchema,
  personOrdersQuerySchema,
  personRowSchema,
  resetCodeRequestSchema,
  resetCodeSchema,
  searchableQuerySchema,
  searchQuerySchema,
  searchResultSchema,
} from "@repasse/domain/operator";
import { issueResetCode } from "../accounts/password-reset";
import { recordParams, replies, type Routes } from "../http/routes";
import { listOwnListings } from "../listings/views";
import { readOrderFile } from "./order-file";
import { listOrders, listOrdersOf } from "./order-lists";
import { listDebtsOf, listPeople, readPersonFile } from "./people";
import { search } from "./search";

const orderRows = replies(pageOf(orderRowSchema));
const pageOfOne = { params: recordParams, querystring: pageQuerySchema };

export const fileRoutes: Routes = async (app, { context }) => {
  app.get(
    "/operator/search",
    { schema: { querystring: searchQuerySchema, response: replies(searchResultSchema) } },
    ({ query }) => search(context, query.q),
  );

  app.get(
    "/operator/orders",
    { schema: { querystring: orderRowsQuerySchema, response: orderRows } },
    ({ query }) => listOrders(context, query),
  );
  app.get(
    "/operator/orders/:id",
    { schema: { params: recordParams, response: replies(orderFileSchema) } },
    ({ params }) => readOrderFile(context, params.id),
  );

  app.get(
    "/operator/users",
    { schema: { querystring: searchableQuerySchema, response: replies(pageOf(personRowSchema)) } },
    ({ query }) => listPeople(context, query),
  );
  app.get(
    "/operator/users/:id",
    { schema: { params: recordParams, response: replies(personFileSchema) } },
    ({ params }) => readPersonFile(context, params.id),
  );
  app.get(
    "/operator/users/:id/orders",
    { schema: { params: recordParams, querystring: personOrdersQuerySchema, response: orderRows } },
    ({ params, query }) => listOrdersOf(context, params.id, query),
  );
  app.get(
    "/operator/users/:id/listings",
    { schema: { ...pageOfOne, response: replies(pageOf(ownListingSchema)) } },
    ({ params, query }) => listOwnListings(context, params.id, query),
  );
  app.get(
    "/operator/users/:id/debts",
    { schema: { ...pageOfOne, response: replies(pageOf(debtSchema)) } },
    ({ params, query }) => listDebtsOf(context, params.id, query),
  );

  app.post(
    "/operator/reset-codes",
    { schema: { body: resetCodeRequestSchema, response: replies(resetCodeSchema) } },
    ({ body, operator }) => issueResetCode(context, body.email, operator.id),
  );
};
