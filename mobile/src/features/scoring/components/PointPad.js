import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, MAX_FONT_SCALE, Row, Stack } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import {
  canApplyTap,
  getCurrentRallies,
  getCurrentSet,
  getPointAtStake,
  getSideName,
  isMatchDecided,
  isSideSwitchDue,
} from '../matchScore';
import { PointKey } from './PointKey';
import { RallyDots } from './RallyDots';
import { SetStrip } from './SetStrip';

const MIN_KEY_HEIGHT = 250;

export function PointPad({ match, surface, disabled, onTap }) {
  const { haptics } = useServices();
  const minHeight = MIN_KEY_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [sides, setSides] = useState(['a', 'b']);
  const [switchedAtRallies, setSwitchedAtRallies] = useState(null);
  const { score } = getCurrentSet(match);
  const rallies = getCurrentRallies(match);
  const isSwitchDue = isSideSwitchDue(match, surface) && switchedAtRallies !== match.rallies;

  function handleTap(side) {
    haptics.playTap();
    onTap(side);
  }

  function switchSides() {
    setSides([sides[1], sides[0]]);
    setSwitchedAtRallies(match.rallies);
  }

  return (
    <Stack style={styles.pad}>
      <SetStrip match={match} leftSide={sides[0]} />
      <Button
        size="small"
        variant={isSwitchDue ? 'primary' : 'tinted'}
        icon="swap-horizontal"
        label={isSwitchDue ? 'Time to switch sides' : 'Switch sides'}
        onPress={switchSides}
      />
      <Row gap="md" align="stretch" style={[styles.keys, { minHeight }]}>
        {sides.map((side) => (
          <PointKey
            key={side}
            side={side}
            name={getSideName(match, side)}
            points={score[side]}
            isServing={!isMatchDecided(match) && rallies.at(-1) === side}
            pointAtStake={getPointAtStake(match, side)}
            disabled={disabled || !canApplyTap(match, side)}
            onPress={() => handleTap(side)}
          />
        ))}
      </Row>
      <RallyDots rallies={rallies} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1 },
  keys: { flexGrow: 1 },
});
