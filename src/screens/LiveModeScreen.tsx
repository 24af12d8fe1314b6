export function LiveModeScreen(): null {
  return null;
}
