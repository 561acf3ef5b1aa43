import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOpenThreadMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { ActionSheet, IconButton } from '../../../components';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { ReportSheet } from '../../chat/components/ReportSheet';
import { useOpenChat } from '../../chat/hooks/useOpenChat';

/** The header buttons of a coach's profile. */
export function CoachActions({ coach }) {
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const pair = { coachId: coach.user.id, playerId: useCurrentUser().id };
  const [openThread, { data: thread }] = useToastMutation(useOpenThreadMutation);
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  if (pair.coachId === pair.playerId) {
    const openEditor = () => navigation.navigate('CoachEditor');
    return <IconButton icon="pencil-outline" label="Edit coach profile" onPress={openEditor} />;
  }

  // A report belongs to the pair's thread.
  async function startReport() {
    const { error } = await openThread({ threadCreate: pair });
    if (!error) {
      setVisibleSheet('report');
    }
  }

  const actions = [
    {
      label: 'Your progress',
      icon: 'chart-line',
      onPress: () => navigation.navigate('Progress', pair),
    },
    { label: 'Report', icon: 'flag-outline', onPress: startReport },
  ];

  return (
    <>
      <IconButton icon="message-outline" label="Message coach" onPress={() => openChat(pair)} />
      <IconButton
        icon="dots-horizontal"
        label="More options"
        onPress={() => setVisibleSheet('menu')}
      />
      <ActionSheet visible={visibleSheet === 'menu'} onClose={closeSheet} actions={actions} />
      {thread ? (
        <ReportSheet thread={thread} visible={visibleSheet === 'report'} onClose={closeSheet} />
      ) : null}
    </>
  );
}
