import { App } from "@/app/App";
import { SECOND, type Language } from "@repasse/domain";
import { act, fireEvent, renderAsync, screen, within } from "@testing-library/react-native";
import type { Person } from "./samples";
import { backend, connectApp, line, phone } from "./world";

/** Lets replies, storage and animations finish. The time is the fake timers'. */
export async function settle(milliseconds = 100) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // What that drew may have asked for more.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

interface Launch {
  as?: Person;
  language?: Language;
  /** The link that opens the app. */
  url?: string;
}

/** Starts the whole app on the in-memory Api. */
export async function launch({ as, language, url }: Launch = {}) {
  if (as) phone.keychain.set("repasse.session", JSON.stringify({ token: as.token, userId: as.id }));
  if (language) phone.languageTag = language;
  phone.initialUrl = url ?? null;
  await renderAsync(<App createApi={connectApp} />);
  await settle();
}

/** Kills the app and starts it again. Its storage and keychain stay. */
export async function restart(options?: Launch) {
  await settle(2 * SECOND);
  await screen.unmountAsync();
  await launch(options);
}

async function happen(event: () => void) {
  await act(async () => event());
  await settle();
}

export const openLink = (url: string) => happen(() => phone.links.send({ url }));

const setConnected = (isConnected: boolean) =>
  happen(() => {
    phone.isConnected = isConnected;
    line.offline = !isConnected;
    phone.connectionChanges.send({ isConnected, isInternetReachable: isConnected });
  });

/** Airplane mode. For a server that doesn't answer a connected phone, set `line.offline`. */
export const goOffline = () => setConnected(false);
export const goOnline = () => setConnected(true);

export const setAppState = (state: "active" | "background") =>
  happen(() => {
    phone.appState = state;
    phone.appStateChanges.send(state);
  });

/** Android's back button. */
export const pressSystemBack = () => happen(() => phone.backHandlers.some((handle) => handle()));

/** Moves the server's clock and the phone's, then lets countdowns and polls come round. */
export async function pass(milliseconds: number) {
  backend.advance(milliseconds);
  const ticked = Math.min(milliseconds, 10 * SECOND);
  jest.setSystemTime(Date.now() + milliseconds - ticked);
  await settle(ticked);
}

/** Presses the control of this name. In an open dialog, that is the dialog's. */
export async function press(name: string | RegExp, role: string | RegExp = /button|link|radio/) {
  const dialog = screen.root.findAll((node) => node.type === "Modal" && node.props.visible).at(-1);
  const control = await (dialog ? within(dialog) : screen).findByRole(role, { name });
  await happen(() => fireEvent.press(control));
}

/** Replaces a field's text at once, as pasting does. */
export async function fill(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await happen(() => fireEvent.changeText(field, text));
}

/** Waits for this text to be on screen. */
export const see = async (text: string | RegExp) => (await screen.findAllByText(text))[0];
