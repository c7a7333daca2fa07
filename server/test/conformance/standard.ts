import { readFileSync } from "node:fs";
import Ajv from "ajv";
import addFormats from "ajv-formats";
import { parse } from "yaml";

/** Faults in the file itself, each of which makes it reject its own examples. */
export const PATCHES = {
  "location is declared a URI, but has no scheme": ({ schemas }) => {
    const generated = schemas.CobGerada.allOf.find((part) => part.properties?.location);
    delete generated.properties.location.format;
  },
  "PixConsultados requires cobs, which it does not have": ({ schemas }) => {
    schemas.PixConsultados.required = ["parametros"];
  },
  "WebhookCompleto requires cnpj where its example has chave": ({ schemas }) => {
    schemas.WebhookCompleto.required = ["webhookUrl", "chave", "criacao"];
  },
};

/** Errors that banks send, and that the file leaves out of its operations. */
const UNLISTED_STATUSES = { "put /cob/{txid}": 409 };

/** The file's patterns are unanchored, so "R$ 1.000" would pass as an amount. */
const anchored = (key, value) =>
  key === "pattern" && typeof value === "string" && !/^[/^]/.test(value) ? `^(${value})$` : value;

function readFile() {
  const path = process.env.PIX_OPENAPI_FILE;
  if (!path) {
    throw new Error("Set PIX_OPENAPI_FILE to openapi.yaml, from github.com/bacen/pix-api.");
  }
  return JSON.stringify(parse(readFileSync(path, "utf8")));
}

const source = readFile();

/** Checks messages against the Banco Central's file. Each check returns its list of faults. */
export function loadStandard(patches = Object.values(PATCHES)) {
  const file = JSON.parse(source, anchored);
  for (const patch of patches) patch(file.components);

  const options = { strict: false, validateSchema: false, allErrors: true };
  const forBodies = addFormats(new Ajv(options));
  const forParameters = addFormats(new Ajv({ ...options, coerceTypes: true }));
  for (const ajv of [forBodies, forParameters])
    ajv.addSchema({ components: file.components }, "pix");

  const follow = (node) =>
    node?.$ref
      ? node.$ref
          .split("/")
          .slice(1)
          .reduce((parent, name) => parent[name], file)
      : node;

  function faults(ajv, schema, value, where) {
    const validate = ajv.compile(JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"pix#/')));
    if (validate(value)) return [];
    return validate.errors.map(({ instancePath, message }) => `${where}${instancePath} ${message}`);
  }

  function contentFaults(declared, { type = "", body }, where) {
    const content = follow(declared)?.content;
    if (!content) return body === undefined ? [] : [`${where} must have no body`];
    const media = content[type.split(";")[0]];
    return media ? faults(forBodies, media.schema, body, where) : [`${where} must not be ${type}`];
  }

  function operationAt(method, path) {
    for (const template of [
      "/cob/{txid}",
      "/pix",
      "/pix/{e2eid}",
      "/pix/{e2eid}/devolucao/{id}",
      "/webhook/{chave}",
    ]) {
      const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(path);
      const item = file.paths[template];
      if (!match || !item[method]) continue;
      const parameters = [...(item.parameters ?? []), ...(item[method].parameters ?? [])];
      const name = `${method} ${template}`;
      return { ...item[method], name, parameters: parameters.map(follow), values: match.groups };
    }
    return null;
  }

  function checkExchange({ method, path, query, request, status, reply }) {
    const operation = operationAt(method, path);
    if (!operation) return [`${method} ${path} is not in the standard`];
    const { name, parameters, requestBody, responses } = operation;

    const inPath = Object.entries(operation.values ?? {});
    const given = {
      ...query,
      ...Object.fromEntries(inPath.map(([key, text]) => [key, decodeURIComponent(text)])),
    };
    const parameterSchema = {
      properties: Object.fromEntries(parameters.map((each) => [each.name, each.schema])),
      required: parameters.filter((each) => each.required).map((each) => each.name),
      additionalProperties: false,
    };
    const response = responses[UNLISTED_STATUSES[name] === status ? 400 : status];
    return [
      ...faults(forParameters, parameterSchema, given, `${name} parameters`),
      ...contentFaults(requestBody, request, `${name} request`),
      ...(response
        ? contentFaults(response, reply, `${name} ${status}`)
        : [`${name} must not answer ${status}`]),
    ];
  }

  return {
    checkExchange,
    checkCallback: (body) =>
      contentFaults(
        file.components.requestBodies.WebhookPixBody,
        { type: "application/json", body },
        "callback",
      ),
    nameOf: ({ method, path, status }) => `${operationAt(method, path)?.name} ${status}`,
    scopesFor: ({ method, path }) => operationAt(method, path).security[0].OAuth2,
  };
}
