export const mapColors = {
  light: {
    land: '#EDF0EA',
    park: '#D1E8CD',
    water: '#C4DFF5',
    road: '#FFFFFF',
    boundary: '#D9DED5',
    label: '#5F6368',
  },
  dark: {
    land: '#1B1E22',
    park: '#1C2F24',
    water: '#14283B',
    road: '#343A42',
    boundary: '#2A2F36',
    label: '#A0AAB5',
  },
};

function buildGoogleMapStyle({ land, park, water, road, label }) {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

export const mapStyles = {
  light: buildGoogleMapStyle(mapColors.light),
  dark: buildGoogleMapStyle(mapColors.dark),
};
