import { Card, DetailRow, Text } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { formatPrice } from '../../../utils/money';
import { describeRefundPolicy, isPaidInApp } from '../registrationText';

function describeTerms(event, viewer) {
  if (isPaidInApp(viewer)) {
    return describeRefundPolicy(viewer, event.timeZone);
  }
  return viewer.feeCents > 0
    ? 'Pay the organizer in person. Nothing is charged in the app.'
    : "If you can't make it, cancel so that someone else can play.";
}

export function FeeSummary({ event, viewer }) {
  return (
    <Card variant="inset">
      <DetailRow label="Starts" value={formatDateTime(event.startAt, event.timeZone)} />
      <DetailRow
        label={viewer.registersTeams ? 'Team entry fee' : 'Entry fee'}
        value={formatPrice(viewer.feeCents)}
        emphasized
      />
      <Text variant="meta" color="textSecondary">
        {describeTerms(event, viewer)}
      </Text>
    </Card>
  );
}
