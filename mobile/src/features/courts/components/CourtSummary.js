import { Badge, Row, Stack, Text } from '../../../components';
import { useDeviceLocation } from '../../../services/useDeviceLocation';
import { computeDistanceMiles, formatDistance } from '../../../utils/distance';
import { SURFACE_LABELS } from '../../../utils/labels';
import { pluralize } from '../../../utils/text';
import { formatAddress, getAccessBadge, getOpenStatus } from '../courtText';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { CourtContactButtons } from './CourtContactButtons';

export function CourtSummary({ court }) {
  const { coordinates } = useDeviceLocation();
  const status = getOpenStatus(court, useCurrentTime());
  const distance = coordinates && formatDistance(computeDistanceMiles(coordinates, court));

  return (
    <Stack>
      <Stack gap="xs">
        <Row wrap gap="xs">
          <Badge {...getAccessBadge(court)} />
          <Badge label={SURFACE_LABELS[court.surface]} />
          {court.courtCount ? <Badge label={pluralize(court.courtCount, 'court')} /> : null}
          {status.isOpen !== null && !court.isRetired && (
            <Badge
              tone={status.isOpen ? 'success' : 'error'}
              label={[status.label, status.detail].filter(Boolean).join(' ')}
            />
          )}
        </Row>
        <Text variant="headline">{court.name}</Text>
        <Text variant="meta" color="textSecondary">
          {[formatAddress(court), distance].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <CourtContactButtons court={court} />
    </Stack>
  );
}
