import { Badge, Icon, Row, Text } from '../../../components';
import { SURFACE_LABELS } from '../../../utils/labels';

export function CertificationLine({ coach, numberOfLines }) {
  const { isCertified, certification } = coach;

  return (
    <Row gap="xs">
      <Icon
        name={isCertified ? 'check-decagram' : 'clock-outline'}
        size={17}
        color={isCertified ? 'info' : 'warning'}
      />
      <Text variant="meta" color="textSecondary" numberOfLines={numberOfLines} flex>
        {isCertified ? `Certified · ${certification}` : 'Certification not verified yet'}
      </Text>
    </Row>
  );
}

export function CoachBadges({ surfaces, hasTrial }) {
  return (
    <Row wrap gap="xs">
      {hasTrial && <Badge label="Free 30 min trial" tone="success" />}
      {surfaces.map((surface) => (
        <Badge key={surface} label={SURFACE_LABELS[surface]} tone="accent" />
      ))}
    </Row>
  );
}
