import { useState } from 'react';
import { IconButton, LiveBadge, Screen } from '../../../components';
import { OutcomeSheet } from './OutcomeSheet';
import { PlayoffChoiceSheet } from './PlayoffChoiceSheet';

function formatScoring({ setCount, playsAllSets, targetPoints, pointCap }) {
  const sets = playsAllSets ? `${setCount} sets` : `Best of ${setCount}`;
  const ending = pointCap ? `cap ${pointCap}` : 'win by 2';
  return `${setCount === 1 ? 'One set' : sets} · to ${targetPoints}, ${ending}`;
}

/** The header and sheets that live scoring and correction share. */
export function ScoringLayout({ match, submission, canEndMatch, footer, children }) {
  const [isOutcomeSheetVisible, setIsOutcomeSheetVisible] = useState(false);
  return (
    <Screen
      title={match.courtNumber ? `Court ${match.courtNumber} · ${match.name}` : match.name}
      subtitle={formatScoring(match.scoring)}
      gap="md"
      offlineMessage="You’re offline. Scoring is paused until you’re back."
      footer={footer}
      actions={
        <>
          {match.status === 'live' && <LiveBadge />}
          <IconButton
            icon="flag-outline"
            label="Forfeit or retirement"
            disabled={!canEndMatch}
            onPress={() => setIsOutcomeSheetVisible(true)}
          />
        </>
      }
    >
      {children}
      <OutcomeSheet
        match={match}
        visible={isOutcomeSheetVisible}
        onClose={() => setIsOutcomeSheetVisible(false)}
        onSubmit={submission.submitResult}
      />
      <PlayoffChoiceSheet {...submission.playoffPrompt} />
    </Screen>
  );
}
