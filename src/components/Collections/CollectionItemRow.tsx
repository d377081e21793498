import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { getProductName } from '../../helpers/verdictText.helper';
import { useUndoableDeletion } from '../../hooks/useUndoableDeletion';
import type { RootNavigation } from '../../types/navigation.type';
import type { CollectionItem } from '../../types/userData.type';
import IconButton from '../IconButton';
import ProductRow from '../ProductRow';
import Row from '../Row';

interface Props {
  collectionId: string;
  item: CollectionItem;
}

export default function CollectionItemRow({
  collectionId,
  item,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { collections } = useServices();
  const deleteWithUndo = useUndoableDeletion();
  const { barcode, product } = item;

  function removeItem(): Promise<boolean> {
    return deleteWithUndo({
      message: t('collections.itemRemoved'),
      deleteRecord: () => collections.removeItem(collectionId, barcode),
      restoreRecord: () => collections.saveItem(collectionId, item),
    });
  }

  return (
    <Row gap={SPACING.xs}>
      <View style={styles.product}>
        <ProductRow
          barcode={barcode}
          summary={product}
          onPress={() =>
            navigation.navigate('Product', { barcode: { code: barcode } })
          }
        />
      </View>
      <IconButton
        icon="remove-circle-outline"
        label={t('collections.removeItem', {
          name: getProductName(t, barcode, product),
        })}
        onPress={removeItem}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  product: { flex: 1 },
});
