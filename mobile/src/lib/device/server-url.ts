/** The server's public URL. The fallback suits a simulator beside `npm start`. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:4000").replace(
  /\/+$/,
  "",
);
