import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { ActionFooter } from '../../components/ActionFooter';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { joinCaption } from '../../formatting';
import type { RootScreenProps } from '../../types/routes';
import { useRecipeMatches } from '../useRecipeMatches';
import { createVideoSearchUrl } from '../videoSearch';

export function DishDetailScreen({
  route,
}: RootScreenProps<'DishDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useRecipeMatches();
  const dish = query.data?.find(({ id }) => id === route.params.recipeId);
  const { mutate: searchVideos, isError } = useMutation({
    mutationFn: (name: string) => Linking.openURL(createVideoSearchUrl(name)),
  });

  return (
    <StackScreen title={dish?.name ?? t('tabs.Cook')}>
      <QueryContent
        query={{ data: dish, isError: query.isError, refetch: query.refetch }}
      >
        {({ name: dishName, ingredients }) => (
          <>
            <ScrollContent>
              {ingredients.map(({ id, name, isAvailable, fridgeName }) => (
                <Card key={id} testID="dish-ingredient" style={layout.splitRow}>
                  <View accessible style={[layout.shrink, layout.tightStack]}>
                    <AppText variant="bodyStrong">{name}</AppText>
                    {isAvailable ? (
                      <Badge
                        tone="success"
                        icon="checkmark"
                        label={joinCaption(t('cook.have'), fridgeName)}
                      />
                    ) : (
                      <Badge
                        tone="danger"
                        icon="close"
                        label={t('cook.missing')}
                      />
                    )}
                  </View>
                  <TextButton
                    icon="play-circle-outline"
                    label={t('cook.searchVideos')}
                    accessibilityLabel={joinCaption(
                      t('cook.searchVideos'),
                      name,
                    )}
                    onPress={() => searchVideos(name)}
                  />
                </Card>
              ))}
            </ScrollContent>
            <ActionFooter
              actionLabel={t('cook.searchDishVideos')}
              onAction={() => searchVideos(dishName)}
              errorMessage={isError ? t('cook.linkFailed') : null}
            />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
