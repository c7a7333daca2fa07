import type { Language } from "@repasse/domain";
import { api } from "@/lib/client";
import { single } from "./queries";

export const legalQuery = (language: Language) =>
  single(
    ["legal", language],
    (all) => all.legalSchema,
    () => api.getLegal(language),
  );
