/** The size of an Instagram or WhatsApp story. */
export const IMAGE_PIXELS = { width: 1080, height: 1920 } as const;
