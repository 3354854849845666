export const builtInServer: string = process.env.EXPO_PUBLIC_SERVER_URL ?? "";
export const canChangeServer: boolean = true;
