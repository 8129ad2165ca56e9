import {CommonActions, useNavigation} from '@react-navigation/native';
import type {RootStackParamList} from '../navigation/routes';
import {ALL_CARDS_KEY} from '../services/collection/browsing';

interface Route {
  name: string;
  params?: object;
}

const CARD_ROUTE_NAMES: string[] = [
  'CatalogSearch',
  'AddCard',
  'CardDetail',
  'EditCard',
] satisfies (keyof RootStackParamList)[];

function removeCardRoutes(routes: Route[]): Route[] {
  const topRoute = routes[routes.length - 1];
  return topRoute && CARD_ROUTE_NAMES.includes(topRoute.name)
    ? removeCardRoutes(routes.slice(0, -1))
    : routes;
}

/** A flow that started outside the collection, such as Publish, continues there instead. */
function showFolder(routes: Route[], folderKey: string): Route[] {
  const {name, params = {}} = routes[routes.length - 1] ?? {};
  const folderRoute = {name: 'Folder', params: {folderKey}};
  if (name === 'Tabs') {
    return [...routes, folderRoute];
  }
  const isOtherFolder =
    'folderKey' in params &&
    params.folderKey !== folderKey &&
    params.folderKey !== ALL_CARDS_KEY;
  return isOtherFolder ? [...routes.slice(0, -1), folderRoute] : routes;
}

/** Returns a function that closes the card screens and, given a `folderKey`, shows that folder's cards. */
export function useReturnToFolder(): (folderKey?: string) => void {
  const navigation = useNavigation();
  return folderKey =>
    navigation.dispatch(state => {
      const baseRoutes = removeCardRoutes(state.routes);
      const routes = folderKey ? showFolder(baseRoutes, folderKey) : baseRoutes;
      return CommonActions.reset({routes, index: routes.length - 1});
    });
}
