import type { Subject } from "../subject";
import { browseListingRoutes, sellerRoutes } from "./routes";

export const listingsSubject: Subject = { open: [browseListingRoutes], signedIn: [sellerRoutes] };
