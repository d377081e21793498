import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../components/Button';
import CardList from '../components/CardList';
import CollectionCard from '../components/Collections/CollectionCard';
import CollectionNameDialog from '../components/Collections/CollectionNameDialog';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import Spinner from '../components/Spinner';
import StatusView from '../components/StatusView';
import { SPACING } from '../constants/layout';
import { useServices } from '../context/ServicesContext';
import { useCollections } from '../hooks/useCollections';
import { useScaledWidth } from '../hooks/useScaledWidth';
import type { CollectionRoutes } from '../types/navigation.type';

export default function Collections({
  navigation,
}: NativeStackScreenProps<CollectionRoutes, 'Collections'>): ReactNode {
  const { t } = useTranslation();
  const service = useServices().collections;
  const collections = useCollections();
  const [isCreating, setIsCreating] = useState(false);
  const columnCount =
    useWindowDimensions().width >= useScaledWidth(280) ? 2 : 1;

  const emptyState = (
    <View style={styles.emptyState}>
      <StatusView
        icon="bookmarks"
        title={t('collections.empty')}
        message={t('collections.emptyMessage')}
      >
        <Button
          icon="add"
          label={t('collections.createFirst')}
          onPress={() => setIsCreating(true)}
        />
      </StatusView>
    </View>
  );
  const createButton = (
    <IconButton
      icon="add"
      label={t('collections.create')}
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('collections.title')} action={createButton} />
      }
      isScrollable={false}
    >
      <CardList
        data={collections}
        numColumns={columnCount}
        keyExtractor={collection => collection.id}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => (
          <CollectionCard
            collection={item}
            onPress={() =>
              navigation.navigate('CollectionDetail', { collectionId: item.id })
            }
          />
        )}
        ListEmptyComponent={collections ? emptyState : <Spinner />}
      />
      {isCreating && (
        <CollectionNameDialog
          saveName={name => service.createCollection(name)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyState: { marginHorizontal: SPACING.xs },
  grid: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
});
