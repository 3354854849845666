import { now } from "./support";

/** A body that every route accepts. */
export const fields = {
  name: "Plan A",
  teamNumber: 1234,
  teamName: "Gears",
  matchNumber: 5,
  number: 5,
  level: "qualification",
  competitionId: "7f0c7c1e-5a52-4c0b-9d53-0a6f6c3a1b11",
  alliance: "red",
  label: "Spare battery?",
  kind: "text",
  startTime: now(),
  updatedAt: now(),
};

/** Every route of the API, from the server's own description, so that a new one can't be missed. */
export function routesOf(app) {
  return Object.entries(app.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
}
