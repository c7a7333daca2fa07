/** URL has already rewritten every spelling of an IP address into its plain form. */
export const isLoopback = ({ hostname }: URL) =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
