import {useAppSelector} from '../hooks/useAppSelector';
import {selectSessionStatus} from '../store/session/sessionSlice';
import {
  renderAccountScreens,
  renderOnboardingScreens,
  renderSignInScreens,
} from './accountScreens';
import {renderMarketScreens} from './marketScreens';
import {renderCollectionScreens} from './collectionScreens';
import {renderOfferScreens} from './offerScreens';
import {RootStack} from './RootStack';
import TabNavigator from './TabNavigator';
import {renderTradeScreens} from './tradeScreens';
import {renderWatchlistScreens} from './watchlistScreens';

/** Holds only the routes that the session's status allows. */
function RootStackNavigator() {
  const status = useAppSelector(selectSessionStatus);

  return (
    <RootStack.Navigator screenOptions={{headerShown: false}}>
      {status === 'signedOut' && renderSignInScreens()}
      {status === 'onboarding' && renderOnboardingScreens()}
      {status === 'signedIn' && (
        <>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          {renderMarketScreens()}
          {renderCollectionScreens()}
          {renderOfferScreens()}
          {renderTradeScreens()}
          {renderWatchlistScreens()}
          {renderAccountScreens()}
        </>
      )}
    </RootStack.Navigator>
  );
}

export default RootStackNavigator;
