import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import { showToast } from '../helpers/toast.helper';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

interface Props {
  label: string;
  url: string;
}

export default function ExternalLink({ label, url }: Props): ReactNode {
  const { t } = useTranslation();
  const { actionColor } = usePalette();
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() =>
        Linking.openURL(url).catch(() => showToast(t('common.linkFailed')))
      }
    >
      <Row gap={SPACING.xs}>
        <AppText variant="captionLabel" color={actionColor}>
          {label}
        </AppText>
        <Icon name="open-outline" color={actionColor} size={14} />
      </Row>
    </Touchable>
  );
}
