import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSearchCitiesQuery } from '../../../api/generatedApi';
import {
  BottomSheet,
  ListGroup,
  ListRow,
  QueryState,
  SearchField,
  SkeletonList,
} from '../../../components';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';

const NO_CITIES = {
  icon: 'map-search-outline',
  title: 'No city by that name',
  message: 'Check the spelling, or pick the nearest larger city.',
};

export function formatCity(city) {
  return `${city.name}, ${city.state}`;
}

export function CityPicker({ visible, onClose, onSelect, title = 'Choose a city' }) {
  const [searchText, setSearchText] = useState('');
  const query = useSearchCitiesQuery(
    { query: useDebouncedValue(searchText.trim(), 200) },
    { skip: !visible },
  );

  function handleSelect(city) {
    onSelect(city);
    onClose();
    setSearchText('');
  }

  // The previous results stay on screen while the next search loads.
  const resultsQuery = { ...query, currentData: query.error ? undefined : query.data };

  return (
    <BottomSheet visible={visible} onClose={onClose} title={title} scroll={false}>
      <SearchField
        placeholder="Search cities"
        value={searchText}
        onChangeText={setSearchText}
        maxLength={100}
        autoFocus
      />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
        <QueryState
          query={resultsQuery}
          skeleton={<SkeletonList variant="row" count={5} />}
          isEmpty={(cities) => cities.length === 0}
          empty={NO_CITIES}
        >
          {(cities) => (
            <ListGroup>
              {cities.map((city) => (
                <ListRow
                  key={city.id}
                  title={formatCity(city)}
                  onPress={() => handleSelect(city)}
                />
              ))}
            </ListGroup>
          )}
        </QueryState>
      </ScrollView>
    </BottomSheet>
  );
}

// A constant height keeps the search field still as the results change.
const styles = StyleSheet.create({ results: { height: 400 } });
