import { useController } from 'react-hook-form';

import { Avatar, Chip, ListGroup, ListRow, Row } from '../../../components';
import { SIDES } from '../../matches/matchState';

export function PickupSidesField({ control, entries }) {
  const { field } = useController({ control, name: 'sides' });

  function toggleSide(registrationId, side) {
    const isSelected = field.value[registrationId] === side;
    field.onChange({ ...field.value, [registrationId]: isSelected ? null : side });
  }

  return (
    <ListGroup>
      {entries.map(({ registrationId, name }) => (
        <ListRow
          key={registrationId}
          leading={<Avatar name={name} size={32} />}
          title={name}
          trailing={
            <Row role="group" aria-label={name}>
              {SIDES.map((side) => (
                <Chip
                  key={side}
                  label={side.toUpperCase()}
                  selected={field.value[registrationId] === side}
                  onPress={() => toggleSide(registrationId, side)}
                />
              ))}
            </Row>
          }
        />
      ))}
    </ListGroup>
  );
}
