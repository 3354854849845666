import { signedInSchema, type SignedIn } from "@toolbox/rules/api";
import { z } from "zod";
import { call } from "./client";

export type Credentials = {
  email: string;
  password: string;
  displayName?: string;
};

export const postCredentials = (
  path: "signup" | "login",
  data: Credentials,
): Promise<SignedIn> =>
  call(signedInSchema, { method: "POST", url: `/auth/${path}`, data });
export const postLogout = (): Promise<void> =>
  call(z.void(), { method: "POST", url: "/auth/logout", data: {} });
export const deleteAccount = (): Promise<void> =>
  call(z.void(), { method: "DELETE", url: "/auth/account" });
