import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getRenameError,
  MAX_COLLECTIONS,
  MAX_COLLECTION_NAME_LENGTH,
  validateCollectionName,
} from '../../helpers/validation.helper';
import { useCollections } from '../../hooks/useCollections';
import type { Collection } from '../../types/userData.type';
import NameDialog from '../NameDialog';

interface Props {
  /** The collection to rename; absent for a new one. */
  collection?: Collection;
  saveName(name: string): Promise<unknown>;
  onClose(): void;
}

export default function CollectionNameDialog({
  collection,
  saveName,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const otherNames = (useCollections() ?? [])
    .filter(({ id }) => id !== collection?.id)
    .map(({ name }) => name);

  function validateName(name: string): string | null {
    const nameError = validateCollectionName(name, otherNames);
    const error = collection ? getRenameError(nameError) : nameError;
    return (
      error &&
      t(`collections.error.${error}`, {
        length: MAX_COLLECTION_NAME_LENGTH,
        limit: MAX_COLLECTIONS,
      })
    );
  }

  return (
    <NameDialog
      title={t(collection ? 'collections.rename' : 'collections.create')}
      initialName={collection?.name}
      validateName={validateName}
      saveName={saveName}
      onClose={onClose}
    />
  );
}
