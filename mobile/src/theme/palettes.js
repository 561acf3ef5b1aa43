const AVATAR_COLORS = ['#7CC4FF', '#FF9F80', '#8BE3AE', '#CBB2FF', '#FFB0CF', '#7FE0DC', '#FFD28A'];

// `sky` lists gradient stops from top to horizon. `backdrop` is the sea, the wall band or the trees.
const COVER_PALETTES = {
  sand: [
    {
      sky: ['#27348B', '#96607F', '#F5955B'],
      light: '#FFDD75',
      backdrop: '#2B5FA8',
      ground: '#EBC88C',
      court: '#F3D7A3',
      line: '#1B5FD1',
    },
    {
      sky: ['#1E88E5', '#6DBDF5', '#CDEEFF'],
      light: '#FFF6C9',
      backdrop: '#12A5B8',
      ground: '#F0D6A2',
      court: '#F8E5BC',
      line: '#F0532D',
    },
    {
      sky: ['#5B3A9E', '#D9709B', '#FFC79A'],
      light: '#FFF0C2',
      backdrop: '#4A63B8',
      ground: '#E8C39A',
      court: '#F2D5B1',
      line: '#7A2FA8',
    },
    {
      sky: ['#070D2B', '#16295E', '#2F5596'],
      light: '#E8EEFF',
      backdrop: '#14306B',
      ground: '#B99F73',
      court: '#D4BA8A',
      line: '#FFFFFF',
    },
  ],
  indoor: [
    {
      sky: ['#10172B', '#222E4E', '#33426A'],
      light: '#FFFFFF',
      backdrop: '#1B2540',
      ground: '#0F8B8D',
      court: '#F47B39',
      line: '#FFFFFF',
    },
    {
      sky: ['#1B1410', '#3A2A20', '#57402E'],
      light: '#FFE9C2',
      backdrop: '#2A1E16',
      ground: '#C98F4E',
      court: '#E9BC7C',
      line: '#FFFFFF',
    },
    {
      sky: ['#170F2E', '#2E2057', '#463380'],
      light: '#FFFFFF',
      backdrop: '#21173F',
      ground: '#1F4FB0',
      court: '#4FA8F0',
      line: '#FFFFFF',
    },
  ],
  grass: [
    {
      sky: ['#3D9BEA', '#8CCBF7', '#D6F0FF'],
      light: '#FFF8D6',
      backdrop: '#1C6B3A',
      ground: '#2F9449',
      court: '#43AC5B',
      line: '#FFFFFF',
    },
    {
      sky: ['#3F6FB5', '#E8A97A', '#FFE0A0'],
      light: '#FFF3C4',
      backdrop: '#3B5A26',
      ground: '#5E9436',
      court: '#79B046',
      line: '#FFFFFF',
    },
    {
      sky: ['#14224F', '#3C5A9A', '#B48FB5'],
      light: '#FFE9D6',
      backdrop: '#103F33',
      ground: '#1D7050',
      court: '#2A8B62',
      line: '#FFFFFF',
    },
  ],
};

export const coverEquipmentColors = {
  post: '#FFCC00',
  tape: '#FFFFFF',
  mesh: '#0B1020',
  ball: '#FFCC00',
  seam: '#111111',
};

/** Maps `key` to the same element of `choices` on every call. A missing key maps to the first. */
function selectByKey(choices, key) {
  const hash = [...String(key ?? '')].reduce(
    (total, character) => (total * 31 + character.codePointAt(0)) % 1000003,
    0,
  );
  return choices[hash % choices.length];
}

export function getAvatarColor(name) {
  return selectByKey(AVATAR_COLORS, name);
}

export function getCoverPalette(surface, id) {
  return selectByKey(COVER_PALETTES[surface], id);
}
