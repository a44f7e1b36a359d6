/** The character decoders are large, so they stay out of the web's first load. */
export const loadReader = () => import("@tracker/core/statements/read-statement");
