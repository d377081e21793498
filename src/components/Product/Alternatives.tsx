import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAlternatives } from '../../hooks/useAlternatives';
import { useObservable } from '../../hooks/useObservable';
import type { RootNavigation } from '../../types/navigation.type';
import type { Product } from '../../types/product.type';
import AlternativeList from '../AlternativeList';
import AppText from '../AppText';
import AlternativeCarousel from './AlternativeCarousel';

interface Props {
  product: Product;
}

export default function Alternatives({ product }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isScreenReaderOn = useObservable(useServices().device.isScreenReaderOn);
  const alternatives = useAlternatives(product);
  if (alternatives.length === 0) return null;

  // A screen reader cannot scroll the carousel to its off-screen cards.
  const AlternativesView = isScreenReaderOn
    ? AlternativeList
    : AlternativeCarousel;
  return (
    <>
      <AppText variant="heading" role="heading">
        {t('product.alternatives')}
      </AppText>
      <AlternativesView
        alternatives={alternatives}
        onChoose={request => navigation.push('Product', request)}
      />
    </>
  );
}
