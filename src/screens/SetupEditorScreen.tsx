export function SetupEditorScreen(): null {
  return null;
}
