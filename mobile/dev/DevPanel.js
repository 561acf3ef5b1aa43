import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Avatar, BottomSheet, Button, ListGroup, ListRow, useToast } from '../src/components';
import { useServices } from '../src/services/ServicesContext';
import { selectToken, signedIn } from '../src/store/sessionSlice';
import { makeStyles } from '../src/theme';

const SERVER_ERROR_MESSAGE = "The dev server isn't answering. Start it with npm run dev.";

/** Offers the test logins and the mailbox while nobody is signed in. */
export function DevPanel() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const toast = useToast();
  const { top } = useSafeAreaInsets();
  const { config, httpClient, sharing } = useServices();
  const isSignedIn = Boolean(useSelector(selectToken));
  const [logins, setLogins] = useState([]);
  const [isOpen, setIsOpen] = useState(false);

  function requestDevRoute(method, url, onSuccess) {
    return httpClient.request({ method, url }).then(
      ({ data }) => onSuccess(data),
      () => toast.showError(SERVER_ERROR_MESSAGE),
    );
  }

  const handleOpen = () =>
    requestDevRoute('GET', '/dev/logins', (loadedLogins) => {
      setLogins(loadedLogins);
      setIsOpen(true);
    });

  const handleSignIn = (username) =>
    requestDevRoute('POST', `/dev/logins/${username}`, (session) => {
      setIsOpen(false);
      dispatch(signedIn(session));
    });

  return (
    <>
      {!isSignedIn && (
        <View style={[styles.launcher, { marginTop: top }]}>
          <Button label="Test logins" variant="inverse" size="small" rounded onPress={handleOpen} />
        </View>
      )}
      <BottomSheet visible={isOpen} title="Test logins" onClose={() => setIsOpen(false)}>
        <ListGroup>
          {logins.map(({ username, displayName, description }) => (
            <ListRow
              key={username}
              title={displayName}
              subtitle={description}
              leading={<Avatar name={displayName} />}
              onPress={() => handleSignIn(username)}
            />
          ))}
          <ListRow
            title="Mailbox"
            subtitle="Sign-in emails arrive here"
            icon="email-outline"
            onPress={() => sharing.openUrl(`${config.apiUrl}/dev/mailbox`)}
          />
        </ListGroup>
      </BottomSheet>
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  launcher: { position: 'absolute', top: spacing.sm, right: spacing.gutter },
}));
