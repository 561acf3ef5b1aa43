import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { coverEquipmentColors, getCoverPalette, useTheme } from '../../theme';
import { Photo } from '../display/Photo';
import { BallShape } from './BallMark';
import { BACKDROPS_BY_SURFACE } from './coverBackdrops';

const MESH_COLUMNS = Array.from({ length: 27 }, (_, index) => `M${index * 10 - 130} 102v40`);
const MESH_ROWS = [112, 122, 132].map((y) => `M-140 ${y}h280`);
const MESH_PATH = [...MESH_COLUMNS, ...MESH_ROWS].join('');

function Net() {
  const { mesh, tape, post } = coverEquipmentColors;

  return (
    <G>
      <Rect x={-140} y={102} width={280} height={40} fill={mesh} opacity={0.12} />
      <Path d={MESH_PATH} stroke={mesh} strokeWidth={0.8} opacity={0.5} />
      <Path d="M-140 102h280M-140 142h280" stroke={tape} strokeWidth={3.5} />
      <Path d="M-142 96v96M142 96v96" stroke={post} strokeWidth={6.5} strokeLinecap="round" />
    </G>
  );
}

/** The scene is wider than any frame and is cropped around its centre, so it fits any aspect ratio. */
const CourtScene = memo(function CourtScene({ surface, id }) {
  const skyId = useId();
  const palette = getCoverPalette(surface, id);
  const Backdrop = BACKDROPS_BY_SURFACE[surface];

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-400 0 800 270"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          {palette.sky.map((color, index) => (
            <Stop key={color} offset={index / (palette.sky.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect x={-400} width={800} height={142} fill={`url(#${skyId})`} />
      <Backdrop palette={palette} />
      <Rect x={-400} y={140} width={800} height={130} fill={palette.ground} />
      <Path
        d="M-74 156h148l98 98h-344z"
        fill={palette.court}
        stroke={palette.line}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Net />
      <BallShape
        fill={coverEquipmentColors.ball}
        seamColor={coverEquipmentColors.seam}
        transform="translate(26 66) scale(0.34) rotate(18)"
      />
    </Svg>
  );
});

export function SurfaceCover({ surface, id, photoUrl, size, style }) {
  const { radii } = useTheme();
  const thumbnailStyle = size && { width: size, height: size, borderRadius: radii.input };

  return (
    <View aria-hidden style={[styles.frame, thumbnailStyle, style]}>
      <CourtScene surface={surface ?? 'sand'} id={id} />
      {photoUrl ? <Photo url={photoUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
