export function InstrumentSettingsScreen(): null {
  return null;
}
