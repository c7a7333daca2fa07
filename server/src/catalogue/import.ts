export { importCatalogue } from "../moderation/import";
