/** The server keeps each user's keys apart, so a key needn't be hard to guess. */
export const newKey = () => `${Date.now()}-${Math.random().toString(36).slice(2)}`;
