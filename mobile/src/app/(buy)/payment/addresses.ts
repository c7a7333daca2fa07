import { PAYMENT_RETURN_PATH } from "@repasse/domain";
import { currentLanguage } from "@/i18n/language";
import { serverUrl } from "@/lib/device/server-url";

/** The page as this app reaches its server, so that no reply can point the frame elsewhere. */
export const pageAddress = (paymentUrl: string) =>
  `${new URL(serverUrl).origin}${new URL(paymentUrl).pathname}?lang=${currentLanguage()}`;

const parsed = (url: string) => (URL.canParse(url) ? new URL(url) : null);

export const isOurs = (url: string) => parsed(url)?.origin === new URL(serverUrl).origin;

/** On any origin: it is never loaded, and reaching it only makes the app read the order. */
export const isReturn = (url: string) => parsed(url)?.pathname === PAYMENT_RETURN_PATH;

export interface PaymentFrameProps {
  url: string;
  onReturn: () => void;
  onFail: () => void;
}
