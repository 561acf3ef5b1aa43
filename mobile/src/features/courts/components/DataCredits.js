import { Text } from '../../../components';

export function DataCredits() {
  return (
    <Text variant="caption" color="textTertiary" align="center">
      Court data © OpenStreetMap contributors (ODbL) and Wake County open data. Cities from GeoNames
      (CC BY 4.0).
    </Text>
  );
}
