import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useScreenHeader} from '../../components/useScreenHeader';
import {useAppNavigation, useRouteParams} from '../../navigation/routes';
import {useFavoritesQuery} from '../../store/ledgerToolsApi';
import {FavoriteRow} from './FavoriteRow';

export function FavoritesScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {accountId} = useRouteParams<'Favorites'>();
  const query = useFavoritesQuery(accountId);
  const addAction = {
    label: t('favorites.add'),
    onPress: () => navigation.navigate('FavoriteEdit', {accountId}),
  };
  useScreenHeader({
    buttons: <IconButton icon="add" color="onPrimary" {...addAction} />,
  });
  return (
    <Screen>
      <QueryView query={query}>
        {favorites =>
          favorites.length === 0 ? (
            <EmptyState
              icon="star-outline"
              title={t('favorites.empty.title')}
              message={t('favorites.empty.message')}
              action={addAction}
            />
          ) : (
            <Section footer={t('favorites.hint')}>
              {favorites.map(favorite => (
                <FavoriteRow
                  key={favorite.id}
                  favorite={favorite}
                  // Replacing this screen makes Save return to the register.
                  onRecall={() =>
                    navigation.replace('TransactionEdit', {
                      accountId,
                      favoriteId: favorite.id,
                    })
                  }
                  onEdit={() =>
                    navigation.navigate('FavoriteEdit', {accountId, favorite})
                  }
                />
              ))}
            </Section>
          )
        }
      </QueryView>
    </Screen>
  );
}
