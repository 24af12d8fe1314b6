export function SoundsScreen(): null {
  return null;
}
