const randomPart = () =>
  Array.from(crypto.getRandomValues(new Uint8Array(3)), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");

/** An id for the catalogue. It shows in links, so it begins with the name where there is one. */
export function newCatalogueId(name = "") {
  const words = name
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .match(/[a-z\d]+/g);
  return [words?.join("-").slice(0, 40), randomPart()].filter(Boolean).join("-");
}
