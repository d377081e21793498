import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../components/CardList';
import CollectionActions from '../components/Collections/CollectionActions';
import CollectionItemRow from '../components/Collections/CollectionItemRow';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import StatusView from '../components/StatusView';
import { useCloseWhenMissing } from '../hooks/useCloseWhenMissing';
import { useCollections } from '../hooks/useCollections';
import type { CollectionRoutes } from '../types/navigation.type';

export default function CollectionDetail({
  navigation,
  route,
}: NativeStackScreenProps<CollectionRoutes, 'CollectionDetail'>): ReactNode {
  const { t } = useTranslation();
  const collections = useCollections();
  const collection = collections?.find(
    ({ id }) => id === route.params.collectionId,
  );
  useCloseWhenMissing(collections !== null && !collection);
  if (!collection) return <Screen />;

  const header = (
    <>
      <ScreenHeader title={collection.name} onBack={navigation.goBack} />
      <CollectionActions collection={collection} />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <CardList
        data={collection.items}
        keyExtractor={item => item.barcode}
        renderItem={({ item }) => (
          <CollectionItemRow collectionId={collection.id} item={item} />
        )}
        ListEmptyComponent={
          <StatusView
            icon="bookmark"
            title={t('collections.noItems')}
            message={t('collections.noItemsMessage')}
          />
        }
      />
    </Screen>
  );
}
