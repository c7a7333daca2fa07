import { pageOf, type Page } from "@repasse/domain";
import type { ZodType } from "zod";

// What the cache reads storage with. A first visit has nothing stored, so a browser gets it later.

export {
  alertSchema,
  deletionPreviewSchema,
  eventDetailSchema,
  eventSummarySchema,
  faqItemSchema,
  legalSchema,
  listingSchema,
  noticeSchema,
  orderSchema,
  ownListingSchema,
  payoutSettingsSchema,
  salesTotalsSchema,
  supportSchema,
  userSchema,
} from "@repasse/domain";
export { lenient } from "./lenient";

const pageSchemas = new WeakMap<ZodType, ZodType>();

export function pageSchemaOf<Item>(item: ZodType<Item>) {
  if (!pageSchemas.has(item)) pageSchemas.set(item, pageOf(item));
  return pageSchemas.get(item) as ZodType<Page<Item>>;
}
