/** `npm run test:long` sets LONG_RUN. */
export const rounds = (quick: number, long: number) => (process.env.LONG_RUN ? long : quick);
