import { SectionHeader, Stack } from '../../../components';

export function SettingsSection({ title, children }) {
  return (
    <Stack gap="sm">
      <SectionHeader variant="overline" title={title} />
      {children}
    </Stack>
  );
}
