import type { ReactNode } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';

interface Props {
  size: number;
}

/** The mark of assets/icon.svg. Its colours are the same in both themes. */
export default function Logo({ size }: Props): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={22} fill="#047857" />
      <G fill="#ffffff">
        <Rect x={20} y={27} width={6} height={46} rx={1.25} />
        <Rect x={29} y={27} width={2.5} height={46} rx={1.25} />
        <Rect x={35.5} y={27} width={8} height={46} rx={1.25} />
        <Rect x={46} y={27} width={2.5} height={46} rx={1.25} />
        <Rect x={51.5} y={27} width={4} height={46} rx={1.25} />
      </G>
      <Rect x={60} y={24} width={20} height={52} rx={10} fill="#1e293b" />
      <Circle cx={70} cy={34.5} r={6} fill="#f87171" />
      <Circle cx={70} cy={50} r={6} fill="#f59e0b" />
      <Circle cx={70} cy={65.5} r={6} fill="#86efac" />
    </Svg>
  );
}
