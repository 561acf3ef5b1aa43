import {
  FormChipGroup,
  FormSelectField,
  FormSwitchRow,
  ListGroup,
  SectionHeader,
} from '../../../components';
import { toOptions } from '../../../utils/labels';
import { hasBracketStage, hasPoolStage } from '../../events/eventState';
import { FORMAT_LABELS } from '../../events/eventText';
import { getFormat } from '../eventForm';
import { FormatEstimate } from './FormatEstimate';
import { FormatOptions } from './FormatOptions';
import { StageScoringRow } from './StageScoringRow';

const FORMAT_DESCRIPTIONS = {
  single_elimination: "Lose once and you're out. The quickest.",
  double_elimination: 'Everyone gets a second chance.',
  pool_play: 'Small groups first, then the best play off.',
  round_robin: 'Everyone plays everyone. Up to 32 entries.',
};
const FORMAT_OPTIONS = toOptions(FORMAT_LABELS).map((option) => ({
  ...option,
  description: FORMAT_DESCRIPTIONS[option.value],
}));
const SEEDING_OPTIONS = toOptions({ rating: 'By rating', manual: 'By hand' });
const TIEBREAK_OPTIONS = [
  {
    value: 'usav',
    label: 'USA Volleyball',
    description: 'Wins, head-to-head, set percentage, then point percentage',
  },
  {
    value: 'fivb_beach',
    label: 'FIVB beach',
    description: 'Match points, point ratio, then head-to-head',
  },
];

export function FormatStep({ values }) {
  const { surface } = values;
  const format = getFormat(values);
  const isLeague = values.type === 'league';
  const hasPools = hasPoolStage({ format });
  const hasBracket = hasBracketStage(values);

  return (
    <>
      {!isLeague && <FormSelectField name="format" label="Format" options={FORMAT_OPTIONS} />}
      <FormatEstimate values={values} />
      <FormatOptions format={format} isLeague={isLeague} />
      <ListGroup>
        {format === 'pool_play' && (
          <FormSwitchRow
            name="drawOptions.hasSilverBracket"
            title="Silver bracket"
            subtitle="Those who miss Gold keep playing"
          />
        )}
        {hasBracket && format !== 'double_elimination' && (
          <FormSwitchRow name="drawOptions.hasThirdPlaceMatch" title="Third-place match" />
        )}
      </ListGroup>
      <FormChipGroup
        name="drawOptions.seedingMethod"
        label="Seeding"
        options={SEEDING_OPTIONS}
        hint="You can reorder the seeds before you publish the draw."
      />
      <SectionHeader title="Scoring" />
      <ListGroup>
        {hasPools && (
          <StageScoringRow
            stage="pool"
            title={format === 'pool_play' ? 'Pool matches' : 'Regular matches'}
            surface={surface}
          />
        )}
        {hasBracket && (
          <StageScoringRow stage="bracket" title="Bracket matches" surface={surface} />
        )}
        <FormSwitchRow
          name="drawOptions.hasReferees"
          title="Work teams"
          subtitle="A team that isn't playing refs each match"
        />
        <FormSwitchRow
          name="drawOptions.allowsPlayerScoring"
          title="Players can keep score"
          subtitle="The work team and both captains"
        />
      </ListGroup>
      {hasPools && (
        <FormSelectField
          name="drawOptions.tiebreak"
          label="Tie-breaks"
          options={TIEBREAK_OPTIONS}
        />
      )}
    </>
  );
}
