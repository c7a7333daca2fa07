import * as schemas from "@/lib/cache/schemas";
import * as pages from "./pages";

// All that a first visit to Home or Event can do without, zod above all. It is one file because
// Expo puts whatever two lazy files share back in front of the first screen.

export { AlertForm } from "@/components/AlertForm";
export { pages, schemas };
