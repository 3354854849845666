/** The start of an invitation's link. A server has the web app, which any phone can open. The router drops the `#` part of an app's own address. */
export function joinAddress(server: string | undefined): string {
  return server ? `${server}/app/join#` : "roboticstoolbox://join?i=";
}
