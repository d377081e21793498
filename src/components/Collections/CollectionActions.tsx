import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useUndoableDeletion } from '../../hooks/useUndoableDeletion';
import type { Collection } from '../../types/userData.type';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import Row from '../Row';
import CollectionNameDialog from './CollectionNameDialog';

interface Props {
  collection: Collection;
}

export default function CollectionActions({ collection }: Props): ReactNode {
  const { t } = useTranslation();
  const { collections } = useServices();
  const deleteWithUndo = useUndoableDeletion();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);

  function deleteCollection(): Promise<boolean> {
    closeDialog();
    return deleteWithUndo({
      message: t('collections.deleted'),
      deleteRecord: () => collections.deleteCollection(collection.id),
      restoreRecord: () => collections.restoreCollection(collection),
    });
  }

  return (
    <Row isWrapping>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('common.rename')}
        onPress={() => setDialog('rename')}
        isGrowing
      />
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setDialog('delete')}
        isGrowing
      />
      {dialog === 'rename' && (
        <CollectionNameDialog
          collection={collection}
          saveName={name => collections.renameCollection(collection.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('collections.deleteQuestion', { name: collection.name })}
          message={t('collections.deleteMessage')}
          confirmLabel={t('collections.delete')}
          onConfirm={deleteCollection}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}
