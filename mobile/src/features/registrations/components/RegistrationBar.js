import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useGetViewerRegistrationQuery } from '../../../api/generatedApi';
import { Countdown, PriceBar } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatMoney, formatPrice } from '../../../utils/money';
import { formatOrdinal } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { formatAvailability } from '../registrationText';
import { ManageSheet } from './ManageSheet';
import { RegisterSheet } from './RegisterSheet';

const HIDDEN_STATUSES = ['draft', 'completed', 'cancelled'];

function getPriceProps({ feeCents, registersTeams }) {
  const unit = registersTeams ? 'per team' : 'per player';
  return { price: formatPrice(feeCents), unit: feeCents > 0 ? unit : undefined };
}

function describeRegistration(registration) {
  if (registration.isWithdrawn) {
    return { caption: registration.name, price: 'Withdrawn' };
  }
  if (registration.status === 'waitlisted') {
    return registration.isPromotionPaused
      ? { caption: 'Moved by the organizer', price: 'Waitlisted' }
      : {
          caption: 'On the waitlist',
          price: `${formatOrdinal(registration.waitlistPosition)} in line`,
        };
  }
  if (registration.isShort) {
    return { caption: 'Lineup is short', captionColor: 'warning', price: "You're in" };
  }
  if (registration.paymentState === 'unpaid') {
    const caption = `Pay ${formatMoney(registration.feeCents)} in person`;
    return { caption, captionColor: 'warning', price: "You're in" };
  }
  const caption = registration.isCheckedIn ? 'Checked in' : 'Spot confirmed';
  return { caption, captionColor: 'success', price: "You're in" };
}

function HoldBar({ registration, onManage, onExpire }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isPayer = useCurrentUser().id === registration.userId;
  const payAction = {
    label: 'Pay now',
    disabled: isOffline,
    onPress: () => navigation.navigate('Checkout', { kind: 'event', purchaseId: registration.id }),
  };

  return (
    <PriceBar
      badge={
        <Countdown
          deadline={registration.paymentDueAt}
          prefix={registration.isOffer ? 'Yours for' : 'Spot held'}
          onExpire={onExpire}
        />
      }
      price={formatMoney(registration.feeCents)}
      unit={isPayer ? 'due' : 'captain pays'}
      action={isPayer ? payAction : { label: 'Manage', variant: 'secondary', onPress: onManage }}
      summaryAction={isPayer ? { label: 'Manage entry', onPress: onManage } : undefined}
    />
  );
}

function ViewerBar({ viewer, onOpenSheet, onHoldExpire }) {
  const isOffline = useIsOffline();
  const { registration } = viewer;
  const openManageSheet = () => onOpenSheet('manage');

  if (registration?.status === 'pending_payment') {
    return (
      <HoldBar registration={registration} onManage={openManageSheet} onExpire={onHoldExpire} />
    );
  }
  if (registration) {
    const action = { label: 'Manage', variant: 'secondary', onPress: openManageSheet };
    return <PriceBar {...describeRegistration(registration)} action={action} />;
  }
  if (!viewer.isOpen) {
    return null;
  }
  const hasCapacity = viewer.remainingCapacity > 0;
  return (
    <PriceBar
      {...getPriceProps(viewer)}
      caption={viewer.isFreeAgent ? "You're a free agent" : formatAvailability(viewer)}
      captionColor={hasCapacity ? 'textSecondary' : 'warning'}
      action={{
        label: hasCapacity ? 'Register' : 'Join waitlist',
        disabled: isOffline,
        onPress: () => onOpenSheet('register'),
      }}
    />
  );
}

export function RegistrationBar({ event }) {
  const isHidden = HIDDEN_STATUSES.includes(event.status);
  const query = useGetViewerRegistrationQuery({ eventId: event.id }, { skip: isHidden });
  const [sheetName, setSheetName] = useState(null);
  const viewer = query.currentData;
  const closeSheet = () => setSheetName(null);

  if (isHidden) {
    return null;
  }
  if (!viewer) {
    const action = { label: 'Retry', variant: 'secondary', onPress: query.refetch };
    return query.error ? (
      <PriceBar {...getPriceProps(event)} caption="Registration didn't load" action={action} />
    ) : null;
  }
  return (
    <>
      <ViewerBar viewer={viewer} onOpenSheet={setSheetName} onHoldExpire={query.refetch} />
      <RegisterSheet
        event={event}
        viewer={viewer}
        visible={sheetName === 'register'}
        onClose={closeSheet}
      />
      {viewer.registration ? (
        <ManageSheet
          key={viewer.registration.id}
          event={event}
          viewer={viewer}
          visible={sheetName === 'manage'}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
