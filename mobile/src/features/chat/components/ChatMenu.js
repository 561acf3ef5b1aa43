import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBlockPeerMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { ActionSheet, IconButton, useConfirm } from '../../../components';
import { ReportSheet } from './ReportSheet';

export function ChatMenu({ thread }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [blockPeer] = useToastMutation(useBlockPeerMutation);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isReportVisible, setIsReportVisible] = useState(false);

  async function confirmBlock() {
    const isConfirmed = await confirm({
      title: `Block ${thread.peer.displayName}?`,
      message: 'Neither of you can send messages until you unblock them.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (isConfirmed) {
      await blockPeer({ threadId: thread.id });
    }
  }

  const actions = [
    thread.peerRole === 'coach' && {
      label: 'View coach profile',
      icon: 'account-outline',
      onPress: () => navigation.navigate('CoachProfile', { coachId: thread.coachId }),
    },
    { label: 'Report', icon: 'flag-outline', onPress: () => setIsReportVisible(true) },
    !thread.isPeerBlocked && {
      label: 'Block',
      icon: 'cancel',
      destructive: true,
      onPress: confirmBlock,
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Chat options"
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={actions}
      />
      <ReportSheet
        thread={thread}
        visible={isReportVisible}
        onClose={() => setIsReportVisible(false)}
      />
    </>
  );
}
