export function SoundEditorScreen(): null {
  return null;
}
