import {
  joinSchema,
  memberSchema,
  newWorkspaceSchema,
  workspacePatchSchema,
  workspaceSchema,
} from "@toolbox/rules/api";
import { idSchema } from "@toolbox/rules/records";
import { z } from "zod";
import { noContent } from "../http/json";
import { limitFailures, type Bucket } from "../http/rateLimit";
import type { App } from "../http/types";
import { actorOf } from "./access";
import { deleteWorkspace } from "./deletion";
import {
  joinWorkspace,
  listMembers,
  removeMember,
  renewJoinCode,
} from "./members";
import { createWorkspace, listWorkspaces, patchWorkspace } from "./store";

export async function workspaceRoutes(app: App): Promise<void> {
  const { db } = app;
  const params = z.object({ workspaceId: idSchema });
  const response = { 200: workspaceSchema };
  const captain = { access: "captain" } as const;

  app.get(
    "/workspaces",
    {
      schema: {
        summary: "List your workspaces",
        response: { 200: z.array(workspaceSchema) },
      },
    },
    ({ caller }) => listWorkspaces(db, caller.userId),
  );

  app.post(
    "/workspaces",
    {
      schema: {
        summary: "Create a workspace",
        body: newWorkspaceSchema,
        response,
      },
    },
    ({ caller, body }) => createWorkspace(db, caller.userId, body),
  );

  app.post(
    "/workspaces/join",
    { schema: { summary: "Join by code", body: joinSchema, response } },
    ({ caller, body, ip }) => {
      const buckets: Bucket[] = [
        ["joinByUser", caller.userId],
        ["joinByAddress", ip],
      ];
      return limitFailures(db, buckets, () =>
        joinWorkspace(db, caller.userId, body.joinCode),
      );
    },
  );

  app.patch(
    "/workspaces/:workspaceId",
    {
      config: captain,
      schema: {
        summary: "Change the team, season or captain",
        params,
        body: workspacePatchSchema,
        response,
      },
    },
    ({ caller, body }) => patchWorkspace(db, actorOf(caller), body),
  );

  app.post(
    "/workspaces/:workspaceId/join-code",
    {
      config: captain,
      schema: { summary: "Renew the join code", params, response },
    },
    ({ caller }) => renewJoinCode(db, actorOf(caller)),
  );

  app.delete(
    "/workspaces/:workspaceId",
    {
      config: captain,
      schema: {
        summary: "Delete a workspace with its records and photos",
        params,
        response: noContent,
      },
    },
    async ({ caller }, reply) => {
      await deleteWorkspace(db, actorOf(caller));
      return reply.code(204).send();
    },
  );

  app.get(
    "/workspaces/:workspaceId/members",
    {
      schema: {
        summary: "List the members",
        params,
        response: { 200: z.array(memberSchema) },
      },
    },
    ({ caller }) => listMembers(db, caller.workspace),
  );

  app.delete(
    "/workspaces/:workspaceId/members/:userId",
    {
      schema: {
        summary: "Leave, or as captain remove a member",
        params: params.extend({ userId: idSchema }),
        response: noContent,
      },
    },
    async (request, reply) => {
      await removeMember(db, actorOf(request.caller), request.params.userId);
      return reply.code(204).send();
    },
  );
}
