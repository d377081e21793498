import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeProduct } from '../../analysis/summarizeProduct';
import { useServices } from '../../context/ServicesContext';
import { useCollections } from '../../hooks/useCollections';
import { useSaveEdit } from '../../hooks/useSaveEdit';
import type { Product } from '../../types/product.type';
import AppText from '../AppText';
import Button from '../Button';
import Checkbox from '../Checkbox';
import Spinner from '../Spinner';
import CollectionNameDialog from './CollectionNameDialog';

interface Props {
  product: Product;
}

export default function CollectionPicker({ product }: Props): ReactNode {
  const { t } = useTranslation();
  const service = useServices().collections;
  const collections = useCollections();
  const saveEdit = useSaveEdit();
  const [isCreating, setIsCreating] = useState(false);
  const { barcode } = product;
  if (!collections) return <Spinner />;

  function addProduct(collectionId: string): Promise<boolean> {
    const item = {
      barcode,
      addedAt: new Date().toISOString(),
      product: summarizeProduct(product),
    };
    return saveEdit(service.saveItem(collectionId, item));
  }

  return (
    <>
      {collections.length === 0 && (
        <AppText isSecondary>{t('collections.empty')}</AppText>
      )}
      {collections.map(({ id, name, items }) => (
        <Checkbox
          key={id}
          label={name}
          isChecked={items.some(item => item.barcode === barcode)}
          onChange={isChecked =>
            isChecked
              ? addProduct(id)
              : saveEdit(service.removeItem(id, barcode))
          }
        />
      ))}
      <Button
        icon="add"
        label={t('collections.create')}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <CollectionNameDialog
          saveName={async name =>
            addProduct(await service.createCollection(name))
          }
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
