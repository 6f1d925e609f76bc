export function ThreadingGuideScreen() {
  return null;
}
