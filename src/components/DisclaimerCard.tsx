import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Card from './Card';
import IconBadge from './IconBadge';
import Row from './Row';

const STATEMENTS = [
  { key: 'guidance', icon: 'compass' },
  { key: 'label', icon: 'document-text' },
  { key: 'medical', icon: 'medkit' },
] as const;

interface Props {
  title?: string;
}

export default function DisclaimerCard({ title }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      {STATEMENTS.map(({ key, icon }) => (
        <Row key={key}>
          <IconBadge icon={icon} />
          <AppText>{t(`disclaimer.${key}`)}</AppText>
        </Row>
      ))}
    </Card>
  );
}
