import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getRenameError,
  MAX_MEMBERS,
  MAX_MEMBER_NAME_LENGTH,
  validateMemberName,
} from '../../helpers/validation.helper';
import { useHousehold } from '../../hooks/useHousehold';
import type { MemberProfile } from '../../types/profile.type';
import NameDialog from '../NameDialog';

interface Props {
  /** The member to rename; absent for a new one. */
  member?: MemberProfile;
  saveName(name: string): Promise<unknown>;
  onClose(): void;
}

export default function MemberNameDialog({
  member,
  saveName,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const otherNames = useHousehold().flatMap(({ id, name }) =>
    name !== null && id !== member?.id ? [name] : [],
  );

  function validateName(name: string): string | null {
    const nameError = validateMemberName(name, otherNames);
    const error = member ? getRenameError(nameError) : nameError;
    return (
      error &&
      t(`household.error.${error}`, {
        length: MAX_MEMBER_NAME_LENGTH,
        limit: MAX_MEMBERS,
      })
    );
  }

  return (
    <NameDialog
      title={t(member ? 'household.rename' : 'household.add')}
      initialName={member?.name ?? ''}
      validateName={validateName}
      saveName={saveName}
      onClose={onClose}
    />
  );
}
