import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../types/navigation.type';
import type { Product, ProductKind } from '../../types/product.type';
import Button from '../Button';
import CollectionPicker from '../Collections/CollectionPicker';
import Row from '../Row';
import Sheet from '../Sheet';

interface Props {
  product: Product;
  kind: ProductKind;
}

export default function ProductActions({ product, kind }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { labelResult } = product;

  return (
    <Row isWrapping>
      {labelResult && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('product.correctText')}
          onPress={() => navigation.navigate('LabelText', labelResult)}
          isGrowing
        />
      )}
      <Button
        variant="secondary"
        icon="bookmark-outline"
        label={t('collections.add')}
        onPress={() => setIsPickerOpen(true)}
        isGrowing
      />
      {kind === 'food' && (
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('comparison.compare')}
          onPress={() =>
            navigation.push('ComparisonPicker', { first: product })
          }
          isGrowing
        />
      )}
      {isPickerOpen && (
        <Sheet
          title={t('collections.add')}
          onClose={() => setIsPickerOpen(false)}
        >
          <CollectionPicker product={product} />
        </Sheet>
      )}
    </Row>
  );
}
