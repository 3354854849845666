import { router } from "expo-router";
import type { MatchLinks } from "./features/matches";

/** The navigation that every route with a briefing or a team's matches shares. */
export const matchLinks: MatchLinks = {
  match: (id) => router.push(`/matches/${id}`),
  result: (id) => router.push(`/matches/${id}/result`),
  edit: (id) => router.push(`/matches/${id}/edit`),
  team: (team) => router.push(`/teams/${team}`),
  entry: (id) => router.push(`/entries/${id}`),
  scout: (match, team) =>
    router.push({ pathname: "/scout", params: { match, team } }),
  sheet: (id) => router.push(`/sheets/${id}`),
  plan: (id) => router.push(`/plans/${id}`),
  newPlan: (id) => router.push(`/plans/new?match=${id}`),
};
