import { type ReactNode, useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import AccountPage from './AccountPage';
import AllergenPage from './AllergenPage';
import CameraPage from './CameraPage';
import DisclaimerPage from './DisclaimerPage';
import IntroSlide from './IntroSlide';
import type { OnboardingProgress } from './OnboardingPage';

const PAGES = [
  'verdict',
  'alerts',
  'more',
  'disclaimer',
  'allergens',
  'camera',
  'account',
] as const;

export default function Onboarding(): ReactNode {
  const [pageIndex, setPageIndex] = useState(0);
  const progress: OnboardingProgress = {
    pageNumber: pageIndex + 1,
    pageCount: PAGES.length,
    goBack: () => setPageIndex(pageIndex - 1),
    goForward: () => setPageIndex(pageIndex + 1),
  };
  useBackButton(progress.goBack, pageIndex > 0);

  const page = PAGES[pageIndex];
  switch (page) {
    case 'verdict':
    case 'alerts':
    case 'more':
      return <IntroSlide key={page} slide={page} progress={progress} />;
    case 'disclaimer':
      return <DisclaimerPage progress={progress} />;
    case 'allergens':
      return <AllergenPage progress={progress} />;
    case 'camera':
      return <CameraPage progress={progress} />;
    case 'account':
      return <AccountPage progress={progress} />;
  }
}
