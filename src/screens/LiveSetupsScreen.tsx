export function LiveSetupsScreen(): null {
  return null;
}
