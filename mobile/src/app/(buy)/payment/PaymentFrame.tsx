import { setStringAsync } from "expo-clipboard";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { LoadingState } from "@/components/States";
import { isOurs, isReturn, type PaymentFrameProps } from "./addresses";

export function PaymentFrame({ url, onReturn, onFail }: PaymentFrameProps) {
  function mayLoad(target: string) {
    if (isReturn(target)) onReturn();
    return isOurs(target) && !isReturn(target);
  }

  return (
    <WebView
      source={{ uri: url }}
      // The whitelist matches by prefix, and hands whatever it refuses to the system's browser.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) => mayLoad(request.url)}
      // Android doesn't ask before a form is posted, and goes ahead if the answer is slow.
      onNavigationStateChange={(page) => {
        if (isReturn(page.url)) onReturn();
        else if (page.url.startsWith("http") && !isOurs(page.url)) onFail();
      }}
      // The page's one message is the Pix code to copy: over plain http it has no clipboard.
      onMessage={({ nativeEvent }) => {
        if (isOurs(nativeEvent.url)) void setStringAsync(nativeEvent.data);
      }}
      onError={onFail}
      onHttpError={onFail}
      // The system may end the page's process while the buyer is in their bank's app.
      onContentProcessDidTerminate={onFail}
      onRenderProcessGone={onFail}
      allowsLinkPreview={false}
      startInLoadingState
      renderLoading={() => (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
    />
  );
}
