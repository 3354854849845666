export function isWebLink(link: string): boolean {
  return /^https?:\/\/\S+$/i.test(link);
}
