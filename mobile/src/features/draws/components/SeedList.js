import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  BottomSheet,
  Button,
  IconButton,
  ListRow,
  PagedList,
  Row,
  Text,
  TextField,
} from '../../../components';
import { moveToIndex } from '../seeding';

function SeedForm({ currentSeed, seedCount, onSubmit }) {
  const [seedText, setSeedText] = useState(String(currentSeed));
  const seed = Number(seedText);
  const isValid = Number.isInteger(seed) && seed >= 1 && seed <= seedCount;

  return (
    <>
      <TextField
        label="New seed"
        value={seedText}
        onChangeText={setSeedText}
        error={!isValid && seedText ? `Enter a seed from 1 to ${seedCount}.` : null}
        inputMode="numeric"
        maxLength={3}
        autoFocus
        selectTextOnFocus
      />
      <Button label="Move" disabled={!isValid} onPress={() => onSubmit(seed)} />
    </>
  );
}

/** A reorderable list. `entries` are `{registrationId, name, detail}`, in seed order. */
export function SeedList({ query, entries, onChange, header }) {
  const [editedId, setEditedId] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ids = entries.map((entry) => entry.registrationId);
  const editedIndex = ids.indexOf(editedId);
  const moveEntry = (id, index) => onChange(moveToIndex(ids, id, index));

  function moveEditedEntry(seed) {
    moveEntry(editedId, seed - 1);
    setIsSheetOpen(false);
  }

  function editEntry(id) {
    setEditedId(id);
    setIsSheetOpen(true);
  }

  function renderRow({ item: { registrationId, name, detail }, index }) {
    return (
      <ListRow
        leading={
          <Text variant="cardTitle" color="accentText" align="center" tabular style={styles.seed}>
            {index + 1}
          </Text>
        }
        title={name}
        subtitle={detail}
        onPress={() => editEntry(registrationId)}
        trailing={
          <Row gap={null}>
            <IconButton
              icon="arrow-up"
              variant="plain"
              label={`Move ${name} up`}
              disabled={index === 0}
              onPress={() => moveEntry(registrationId, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              variant="plain"
              label={`Move ${name} down`}
              disabled={index === ids.length - 1}
              onPress={() => moveEntry(registrationId, index + 1)}
            />
          </Row>
        }
      />
    );
  }

  return (
    <>
      <PagedList
        grouped
        query={query}
        items={entries}
        keyExtractor={(entry) => entry.registrationId}
        renderItem={renderRow}
        header={header}
      />
      <BottomSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={entries[editedIndex]?.name}
      >
        <SeedForm currentSeed={editedIndex + 1} seedCount={ids.length} onSubmit={moveEditedEntry} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ seed: { minWidth: 28 } });
