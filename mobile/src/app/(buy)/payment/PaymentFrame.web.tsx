import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LoadingState } from "@/components/States";
import { checkoutTexts } from "@/i18n/checkout";
import { isReturn, type PaymentFrameProps } from "./addresses";

/** The app's content security policy keeps the frame on our own origin. */
export function PaymentFrame({ url, onReturn, onFail }: PaymentFrameProps) {
  const [isLoaded, setLoaded] = useState(false);

  function inspect(frame: HTMLIFrameElement) {
    const page = frame.contentDocument;
    if (page && isReturn(page.URL)) return onReturn();
    // The browser's own error page can't be read, and the server's errors are JSON.
    if (page?.contentType !== "text/html") return onFail();
    setLoaded(true);
    // The return URL serves the whole app, so don't wait for it to load.
    frame.contentWindow?.addEventListener("pagehide", () =>
      setTimeout(() => isReturn(frame.contentDocument?.URL ?? "") && onReturn()),
    );
  }

  return (
    <>
      <iframe
        src={url}
        title={checkoutTexts().paymentPage}
        allow="clipboard-write"
        onLoad={({ currentTarget }) => inspect(currentTarget)}
        style={{ flex: 1, width: "100%", border: 0, opacity: isLoaded ? 1 : 0 }}
      />
      {!isLoaded && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
    </>
  );
}
