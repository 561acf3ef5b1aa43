import { Avatar, IconTile } from '../../../components';

/** Shows the side's initials, or a placeholder while the side depends on another match. */
export function SideAvatar({ match, side, size, highlighted }) {
  if (!side.registrationId && match.stage !== 'pickup') {
    return <IconTile icon="help" tone="neutral" size={size} rounded />;
  }
  return <Avatar name={side.name} size={size} highlighted={highlighted} />;
}
