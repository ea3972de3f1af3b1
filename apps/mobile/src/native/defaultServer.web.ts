/** The server that served this page. */
export const DEFAULT_SERVER = location.origin;
