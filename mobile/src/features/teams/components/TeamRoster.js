import { useState } from 'react';

import { Button, ListGroup, Notice } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';
import { ShareCodeCard } from './ShareCodeCard';

export function TeamRoster({ team }) {
  const isOffline = useIsOffline();
  const [isInviting, setIsInviting] = useState(false);

  if (team.isDisbanded) {
    return <Notice title="This team has disbanded" message="Its results are still here." />;
  }
  return (
    <>
      <ListGroup>
        {team.members.map((member) => (
          <MemberRow key={member.user.id} team={team} member={member} />
        ))}
      </ListGroup>
      {team.shareCode ? <ShareCodeCard team={team} /> : null}
      {team.isViewerCaptain ? (
        <>
          <Button
            label="Invite by username"
            icon="account-plus-outline"
            disabled={isOffline}
            onPress={() => setIsInviting(true)}
          />
          <InviteSheet teamId={team.id} visible={isInviting} onClose={() => setIsInviting(false)} />
        </>
      ) : null}
    </>
  );
}
