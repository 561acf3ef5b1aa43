import { useState } from 'react';
import { IconButton, LiveBadge, Screen } from '../../../components';
import { formatCourt, formatScoringFormat, joinDetails } from '../../matches/matchText';
import { OutcomeSheet } from './OutcomeSheet';
import { PlayoffChoiceSheet } from './PlayoffChoiceSheet';

/** The header and sheets that live scoring and correction share. */
export function ScoringLayout({ match, submission, canEndMatch, footer, children }) {
  const [isOutcomeSheetVisible, setIsOutcomeSheetVisible] = useState(false);
  return (
    <Screen
      title={joinDetails(formatCourt(match), match.name)}
      subtitle={formatScoringFormat(match.scoring)}
      gap="md"
      offlineMessage="You’re offline. Scoring is paused until you’re back."
      footer={footer}
      actions={
        <>
          {match.status === 'live' && <LiveBadge />}
          <IconButton
            icon="flag-outline"
            label="No-show, forfeit or injury"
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
