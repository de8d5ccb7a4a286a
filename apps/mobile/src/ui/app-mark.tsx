import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from './theme';
import { size } from './tokens';

/** The drawing of assets/mark.svg, without its margins. */
export function AppMark(): ReactNode {
  const { accent } = useColors();
  return (
    <Svg
      aria-hidden
      width={size.control}
      height={size.control}
      viewBox="284 282 450 450"
      fill="none"
    >
      <Path
        d="M356 580V340l156 190 156-190v260"
        stroke={accent}
        strokeWidth={56}
        strokeLinejoin="round"
      />
      <Circle cx={356} cy={634} r={48} stroke={accent} strokeWidth={40} />
      <Rect x={606} y={574} width={124} height={124} rx={18} fill={accent} />
    </Svg>
  );
}
