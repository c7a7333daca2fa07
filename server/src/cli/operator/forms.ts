import { readFile } from "node:fs/promises";
import {
  contentSchema,
  showFormSchema,
  showRowSchema,
  uploadSchema,
  venueFormSchema,
  venueRowSchema,
  type ShowRow,
  type VenueRow,
} from "@repasse/domain/operator";
import { z } from "zod";
import { CommandError, route, type Client } from "./client";
import { LAST, type Commands } from "./commands";
import { printDetails, printMatches, printTable, say, time } from "./output";

const printJson = (value: unknown) => console.log(JSON.stringify(value, null, 2));

const readBytes = (path: string) =>
  readFile(path).catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandError(`${path} can't be read (${code}).`);
  });

export const printShows = (shows: ShowRow[]) =>
  printTable(
    "Shows",
    shows.map(({ id, name, status, venueName, firstDate }) => ({
      Id: id,
      Name: name,
      Status: status.replace("_", " "),
      Venue: venueName,
      "First date": time(firstDate),
    })),
  );

const printVenues = (venues: VenueRow[]) =>
  printTable(
    "Venues",
    venues.map(({ id, name, city, sectorCount }) => ({
      Id: id,
      Name: name,
      City: city,
      Sectors: sectorCount,
    })),
  );

async function upload(client: Client, path: string) {
  const image = await client.call(
    "POST",
    "/uploads",
    uploadSchema,
    new Blob([await readBytes(path)]),
  );
  printDetails({ Address: image.url, Width: image.width, Height: image.height });
}

async function saveContent(client: Client, path: string) {
  const text = new TextDecoder().decode(await readBytes(path));
  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch (error) {
    throw new CommandError(`${path} is not JSON: ${String(error)}`);
  }
  await client.call("PUT", "/content", z.unknown(), content);
  say("The content is saved.");
}

// Parsing with these drops the fields that an import doesn't take.
const importableShow = showFormSchema.omit({ version: true, venue: true });
const importableVenue = venueFormSchema.omit({ version: true, ticketsOnOffer: true });

export const formCommands: Commands = ({ command, client }) => {
  command("shows [text]", "list events, latest first")
    .option(...LAST)
    .action(async (text = "", { last }) =>
      printMatches(await client().list(route`/shows?q=${text}`, showRowSchema, last), printShows),
    );
  command("show <event>", "print an event as a catalogue, to edit and `import`").action(
    async (id) =>
      printJson({ events: [await client().call("GET", route`/shows/${id}`, importableShow)] }),
  );
  command("venues [text]", "list venues by name")
    .option(...LAST)
    .action(async (text = "", { last }) =>
      printMatches(
        await client().list(route`/venues?q=${text}`, venueRowSchema, last),
        printVenues,
      ),
    );
  command("venue <venue>", "print a venue as a catalogue, to edit and `import`").action(
    async (id) =>
      printJson({ venues: [await client().call("GET", route`/venues/${id}`, importableVenue)] }),
  );
  command("upload <image>", "store a map or a cover, and print its address").action((path) =>
    upload(client(), path),
  );
  command("content", "print the FAQ, the company's details and its legal pages").action(async () =>
    printJson(await client().call("GET", "/content", contentSchema)),
  );
  command("save-content <file>", "save what `content` printed, edited; replaces the FAQ").action(
    (path) => saveContent(client(), path),
  );
};
