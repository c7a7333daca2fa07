import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { runExpo, Stop } from "./commands.js";

// Home networks first, since the later ranges are often a VPN's or a container's.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function localNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flatMap((links) =>
    (links ?? []).map((link) => link.address),
  );
  const [found] = PRIVATE_RANGES.flatMap((range) => addresses.filter((one) => range.test(one)));
  if (found) return found;
  throw new Stop("This computer is on no local network. Join the phone's Wi-Fi, or pass --host.");
}

/**
 * Expo Go on an iPhone opens only the project of a signed-in Expo, and offline Expo never signs in.
 * So here, unlike in our builds, Expo is offline only if the user has said so.
 * @param {string} url the demo's
 * @param {NodeJS.ProcessEnv} env
 */
export const expoEnvironment = (url, env) => ({
  ...env,
  EXPO_OFFLINE: env.EXPO_OFFLINE,
  EXPO_NO_DEPENDENCY_VALIDATION: "1",
  EXPO_PUBLIC_API_URL: url,
  REACT_NATIVE_PACKAGER_HOSTNAME: new URL(url).hostname,
});

/**
 * Runs the demo and Expo on one address that a phone can reach.
 * @param {string[]} args the demo's options
 * @param {(args: string[]) => Promise<unknown>} startDemo
 */
export async function servePhone(args, startDemo) {
  const options = /** @type {const} */ ({ host: { type: "string" }, port: { type: "string" } });
  const { values } = parseArgs({ args, options, strict: false });
  const host = String(values.host ?? localNetworkAddress());
  if (host === "0.0.0.0" || host.includes(":")) {
    throw new Stop("Give --host the IPv4 address at which the phone reaches this computer.");
  }
  const url = `http://${host}:${values.port ?? 4000}`;

  // The payment page's and the images' addresses are built from it.
  process.env.PUBLIC_URL = url;
  await startDemo([...args, "--host", host]);

  const isLoopback = host === "localhost" || host.startsWith("127.");
  console.log(
    isLoopback
      ? "\nOnly this computer and its simulators can reach the demo.\n"
      : `\nThe demo is now open to everyone on the network of ${host}, sandbox controls included.\n` +
          "Scan the code below on a phone that has Expo Go and is on that network.\n" +
          "An iPhone also needs `npx expo login` here, and Expo Go signed in to the same account.\n" +
          "docs/phones.md says where to get Expo Go for this app.\n",
  );
  try {
    await runExpo(["start", isLoopback ? "--localhost" : "--lan"], {
      env: expoEnvironment(url, process.env),
    });
  } finally {
    // Expo reads Ctrl+C as a key and leaves alone, so the demo has to be told.
    process.emit("SIGTERM");
  }
}
