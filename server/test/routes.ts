import { now } from "./support";

/** A body that every route accepts. */
export const fields = {
  name: "Plan A",
  teamNumber: 1234,
  teamName: "Gears",
  matchNumber: 5,
  alliance: "red",
  startTime: now(),
  updatedAt: now(),
};

/** Every route of the API, from the server's own description, so that a new one can't be missed. */
export function routesOf(app) {
  return Object.entries(app.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
}
