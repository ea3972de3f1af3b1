import { httpApi } from '../../../mobile/src/api/httpApi';

/** Lets a test call a server through the app's own client. */
export const withApi = (server) => Object.assign(server, { api: (token) => httpApi(server.url, token) });
