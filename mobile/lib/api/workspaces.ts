import {
  memberSchema,
  workspaceSchema,
  type Member,
  type NewWorkspace,
  type Workspace,
  type WorkspacePatch,
} from "@toolbox/rules/api";
import { z } from "zod";
import { call } from "./client";

export const listWorkspaces = (): Promise<Workspace[]> =>
  call(z.array(workspaceSchema), { url: "/workspaces" });
export const createWorkspace = (data: NewWorkspace): Promise<Workspace> =>
  call(workspaceSchema, { method: "POST", url: "/workspaces", data });
export const joinWorkspace = (joinCode: string): Promise<Workspace> =>
  call(workspaceSchema, {
    method: "POST",
    url: "/workspaces/join",
    data: { joinCode },
  });
export const patchWorkspace = (
  id: string,
  data: WorkspacePatch,
): Promise<Workspace> =>
  call(workspaceSchema, { method: "PATCH", url: `/workspaces/${id}`, data });
export const renewJoinCode = (id: string): Promise<Workspace> =>
  call(workspaceSchema, {
    method: "POST",
    url: `/workspaces/${id}/join-code`,
    data: {},
  });
export const deleteWorkspace = (id: string): Promise<void> =>
  call(z.void(), { method: "DELETE", url: `/workspaces/${id}` });
export const listMembers = (id: string): Promise<Member[]> =>
  call(z.array(memberSchema), { url: `/workspaces/${id}/members` });
export const removeMember = (id: string, userId: string): Promise<void> =>
  call(z.void(), {
    method: "DELETE",
    url: `/workspaces/${id}/members/${userId}`,
  });
