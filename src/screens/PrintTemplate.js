export function PrintTemplateScreen() {
  return null;
}
