import { Button, Row } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useSessionActions } from '../hooks/useSessionActions';

export function RequestButtons({ session, size }) {
  const isOffline = useIsOffline();
  const { acceptSession, cancelSession } = useSessionActions(session);
  const buttonProps = { size, flex: true, disabled: isOffline };

  return (
    <Row>
      <Button label="Decline" variant="secondary" onPress={cancelSession} {...buttonProps} />
      <Button label="Accept" onPress={acceptSession} {...buttonProps} />
    </Row>
  );
}
