import type { RequestHandler } from "express";

import { type StandInApi, startStandInApi } from "../../dev/standInApi/startStandInApi";

/** Starts a new stand-in API for each test of the file. Returns the function that gets it. */
export function setUpStandInApi(): () => StandInApi {
  let api: StandInApi;
  beforeEach(async () => {
    api = await startStandInApi();
  });
  afterEach(() => api.close());
  return () => api;
}

export const dropRequest: RequestHandler = (request) => void request.socket.destroy();

/** The server handles the request, and the connection breaks before the response. */
export const dropResponse: RequestHandler = (request, response, next) => {
  response.end = () => {
    request.socket.destroy();
    return response;
  };
  next();
};

/** Applies `handler` to the next request whose method and path start with `route`. */
export function interceptOnce(api: StandInApi, route: string, handler: RequestHandler): void {
  api.setInterceptor((request, response, next) => {
    if (!`${request.method} ${request.path}`.startsWith(route)) return next();
    api.setInterceptor(null);
    return handler(request, response, next);
  });
}
