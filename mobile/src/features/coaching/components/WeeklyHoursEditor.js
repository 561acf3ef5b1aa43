import { useState } from 'react';
import { IconButton, ListGroup, Row, Stack, Text } from '../../../components';
import { makeStyles } from '../../../theme';
import { formatWindow, WEEKDAY_NAMES } from '../weeklyWindows';
import { RemovableChip } from './RemovableChip';
import { WindowSheet } from './WindowSheet';

const INITIAL_DRAFT = { weekdays: [], startMinute: 17 * 60, endMinute: 20 * 60 };

function DayRow({ dayName, windows, onAdd, onRemove }) {
  const styles = useStyles();

  return (
    <Row style={styles.row}>
      <Stack gap={null} align="flex-start" flex>
        <Text variant="bodyStrong">{dayName}</Text>
        {windows.length === 0 && <Text color="textTertiary">Off</Text>}
        {windows.map((window) => (
          <RemovableChip
            key={window.startMinute}
            label={formatWindow(window)}
            accessibilityLabel={`Remove ${dayName} ${formatWindow(window)}`}
            onRemove={() => onRemove(window)}
          />
        ))}
      </Stack>
      <IconButton icon="plus" label={`Add hours on ${dayName}`} onPress={onAdd} />
    </Row>
  );
}

export function WeeklyHoursEditor({ windows, onChange }) {
  const [draft, setDraft] = useState(INITIAL_DRAFT);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(weekday) {
    setDraft({ ...draft, weekdays: [weekday] });
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListGroup>
        {WEEKDAY_NAMES.map((dayName, weekday) => (
          <DayRow
            key={dayName}
            dayName={dayName}
            windows={windows.filter((window) => window.weekday === weekday)}
            onAdd={() => openSheet(weekday)}
            onRemove={(removed) => onChange(windows.filter((window) => window !== removed))}
          />
        ))}
      </ListGroup>
      <WindowSheet
        visible={isSheetVisible}
        draft={draft}
        windows={windows}
        onChangeDraft={setDraft}
        onChangeWindows={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.sm },
}));
