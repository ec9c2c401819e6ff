/** Lies over every member screen. */
export function NoticeBanner() {
  return null;
}
