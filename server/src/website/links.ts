/** The phone app's URL scheme. */
export const APP_URL = "prumo://";
