import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/** A decorative glyph; the text or control around it carries the meaning. */
export default function Icon({ name, color, size = 20 }: Props): ReactNode {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
