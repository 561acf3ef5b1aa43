import { useNavigation } from '@react-navigation/native';
import { api, useDeleteCourtBlockMutation } from '../../../../api/generatedApi';
import { usePagedList } from '../../../../api/usePagedList';
import { useToastMutation } from '../../../../api/useToastMutation';
import {
  Button,
  IconButton,
  ListRow,
  PagedList,
  SkeletonList,
  useConfirm,
} from '../../../../components';
import { formatDateTime, formatIsoDate } from '../../../../utils/dates';
import { formatShortPeriod } from '../../../bookings/bookingText';

function formatBlockPeriod(block, timeZone) {
  const isSingleDay =
    formatIsoDate(block.startAt, timeZone) === formatIsoDate(block.endAt, timeZone);
  return isSingleDay
    ? formatShortPeriod(block, timeZone)
    : `${formatDateTime(block.startAt, timeZone)} to ${formatDateTime(block.endAt, timeZone)}`;
}

export function BlocksTab({ court: { id: courtId, timeZone } }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const query = usePagedList(api.endpoints.listCourtBlocks, { courtId });
  const [deleteBlock] = useToastMutation(useDeleteCourtBlockMutation, {
    successMessage: 'That time can be booked again.',
  });
  const addAction = {
    label: 'Block out time',
    icon: 'plus',
    onPress: () => navigation.navigate('CourtBlockEditor', { courtId, timeZone }),
  };

  async function confirmDeletion(block) {
    const message = formatBlockPeriod(block, timeZone);
    if (await confirm({ title: 'Open this time again?', message, confirmLabel: 'Open it' })) {
      await deleteBlock({ courtId, blockId: block.id });
    }
  }

  return (
    <PagedList
      grouped
      query={query}
      header={query.items.length > 0 && <Button variant="tinted" {...addAction} />}
      skeleton={<SkeletonList variant="row" />}
      renderItem={({ item }) => (
        <ListRow
          icon="calendar-lock-outline"
          title={item.reason || 'Blocked'}
          subtitle={formatBlockPeriod(item, timeZone)}
          trailing={
            <IconButton
              icon="trash-can-outline"
              label={`Unblock ${formatBlockPeriod(item, timeZone)}`}
              onPress={() => confirmDeletion(item)}
            />
          }
        />
      )}
      empty={{
        icon: 'calendar-lock-outline',
        title: 'No blocked time',
        message: 'Keep time free for repairs, leagues or private events.',
        action: addAction,
      }}
    />
  );
}
