import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Banner from './Banner';

interface Props {
  message: string;
}

/** Shows and announces why the user's action failed. */
export default function ErrorBanner({ message }: Props): ReactNode {
  useAnnouncement(message);
  return <Banner tone="danger" message={message} />;
}
