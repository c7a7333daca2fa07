import { defineTexts } from "./language";

export const venueMapTexts = defineTexts({
  en: {
    mapOf: (venue: string) => `Map of ${venue}.`,
    onOffer: "Tickets on offer",
    sectorFrom: (sector: string, price: string) => `${sector} from ${price}`,
    none: "None",
    chosen: "Chosen sector",
    yourSector: "Your sector",
  },
  "pt-BR": {
    mapOf: (venue) => `Mapa de ${venue}.`,
    onOffer: "Com ingressos",
    sectorFrom: (sector, price) => `${sector} a partir de ${price}`,
    none: "Sem ingressos",
    chosen: "Setor escolhido",
    yourSector: "Seu setor",
  },
});
