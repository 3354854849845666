import {
  accountFateSchema,
  accountSchema,
  signedInSchema,
  userSchema,
  type Account,
  type AccountFate,
  type PasswordChange,
  type SignedIn,
  type User,
} from "@toolbox/rules/api";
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
export const getAccount = (): Promise<Account> =>
  call(accountSchema, { url: "/auth/account" });
export const getAccountFate = (userId: string): Promise<AccountFate> =>
  call(accountFateSchema, { url: `/auth/accounts/${userId}` });
export const patchAccount = (data: Pick<User, "displayName">): Promise<User> =>
  call(userSchema, { method: "PATCH", url: "/auth/account", data });
export const postPassword = (data: PasswordChange): Promise<void> =>
  call(z.void(), { method: "POST", url: "/auth/password", data });
export const deleteAccount = (): Promise<void> =>
  call(z.void(), { method: "DELETE", url: "/auth/account" });
