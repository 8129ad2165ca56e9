import AddCardScreen from '../screens/catalog/AddCardScreen';
import CatalogSearchScreen from '../screens/catalog/CatalogSearchScreen';
import CardDetailScreen from '../screens/collection/CardDetailScreen';
import EditCardScreen from '../screens/collection/EditCardScreen';
import FolderScreen from '../screens/collection/FolderScreen';
import ImportPreviewScreen from '../screens/importing/ImportPreviewScreen';
import ImportRowsScreen from '../screens/importing/ImportRowsScreen';
import ImportScreen from '../screens/importing/ImportScreen';
import MissingCardsScreen from '../screens/stats/MissingCardsScreen';
import StatsScreen from '../screens/stats/StatsScreen';
import {RootStack, SLIDE_UP_OPTIONS} from './RootStack';

export function renderCollectionScreens() {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Folder" component={FolderScreen} />
      <RootStack.Screen name="CatalogSearch" component={CatalogSearchScreen} />
      <RootStack.Screen name="CardDetail" component={CardDetailScreen} />
      <RootStack.Screen
        name="AddCard"
        component={AddCardScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen
        name="EditCard"
        component={EditCardScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen name="Stats" component={StatsScreen} />
      <RootStack.Screen name="MissingCards" component={MissingCardsScreen} />
      <RootStack.Screen name="Import" component={ImportScreen} />
      <RootStack.Screen name="ImportPreview" component={ImportPreviewScreen} />
      <RootStack.Screen name="ImportRows" component={ImportRowsScreen} />
    </RootStack.Group>
  );
}
