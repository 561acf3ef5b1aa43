import { useNavigation } from '@react-navigation/native';
import { Button, Card, Icon, Row, Stack, Text, Touchable } from '../../../components';
import { useOpenLink } from '../../../navigation/useOpenLink';
import { formatDate, formatTime, formatTimeRange } from '../../../utils/dates';
import { PurchaseThumbnail } from '../../payments/components/PurchaseThumbnail';
import { AgendaStatusBadge } from './AgendaStatusBadge';

const ACTION_LABELS = {
  payment_due: 'Pay now',
  offered: 'Claim your spot',
  answer_due: 'Review request',
};

function formatItemTime({ startAt, endAt, timeZone }, showsDate) {
  if (showsDate) {
    return `${formatDate(startAt, timeZone)} · ${formatTime(startAt, timeZone)}`;
  }
  return endAt ? formatTimeRange(startAt, endAt, timeZone) : formatTime(startAt, timeZone);
}

/** `showsDate` is for a list whose headings do not name the day. */
export function AgendaCard({ item, showsDate }) {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const actionLabel = ACTION_LABELS[item.status];
  const openItem = () => openLink(item.link);
  const openCheckout = () =>
    navigation.navigate('Checkout', { kind: item.kind, purchaseId: item.purchaseId });

  return (
    <Card variant={actionLabel ? 'highlighted' : 'default'} padding="md" gap="md">
      <Touchable onPress={openItem}>
        <Row gap="md">
          <PurchaseThumbnail kind={item.kind} purchase={item} size={84} />
          <Stack gap="xs" align="flex-start" flex>
            <Stack gap={null}>
              <Text variant="metaStrong" color="accentText">
                {formatItemTime(item, showsDate || Boolean(actionLabel))}
              </Text>
              <Text variant="cardTitle" numberOfLines={2}>
                {item.title}
              </Text>
              <Text variant="meta" color="textSecondary" numberOfLines={2}>
                {[item.detail, item.venue].filter(Boolean).join(' · ')}
              </Text>
            </Stack>
            <AgendaStatusBadge item={item} />
          </Stack>
          <Icon name="chevron-right" color="textTertiary" />
        </Row>
      </Touchable>
      {actionLabel ? (
        <Button
          size="small"
          label={actionLabel}
          onPress={item.paymentDueAt ? openCheckout : openItem}
        />
      ) : null}
    </Card>
  );
}
