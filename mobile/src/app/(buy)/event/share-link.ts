import { Share } from "react-native";

/** The link goes in the message, since Android's share sheet ignores `url`. */
export async function shareLink(message: string, url: string) {
  await Share.share({ message: `${message} ${url}` });
}
