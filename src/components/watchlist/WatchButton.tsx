import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {
  useWatchToggle,
  type WatchToggleOptions,
} from '../../hooks/useWatchToggle';
import type {CatalogCard} from '../../services/generatedApi';
import type {ColorName} from '../../theme/colors';
import Button from '../shared/Button';
import IconButton from '../shared/IconButton';

interface WatchButtonProps extends WatchToggleOptions {
  card: CatalogCard;
  variant?: 'icon' | 'labeled';
  /** For the `icon` variant. */
  color?: ColorName;
  /** For the layout of the `labeled` variant. */
  style?: StyleProp<ViewStyle>;
}

function WatchButton({
  card,
  variant = 'icon',
  color,
  style,
  ...toggleOptions
}: WatchButtonProps) {
  const {t} = useTranslation('watchlist');
  const name = useCardText().getCardName(card);
  const {isWatched, isBusy, toggleWatch} = useWatchToggle(card, toggleOptions);
  const icon = isWatched ? 'eye-check' : 'eye-plus-outline';

  return variant === 'icon' ? (
    <IconButton
      icon={icon}
      label={t(isWatched ? 'toggle.remove' : 'toggle.add', {name})}
      color={color}
      isDisabled={isBusy}
      onPress={toggleWatch}
    />
  ) : (
    <Button
      icon={icon}
      label={t(isWatched ? 'toggle.watching' : 'toggle.watch')}
      variant={isWatched ? 'tinted' : 'secondary'}
      isLoading={isBusy}
      onPress={toggleWatch}
      style={style}
    />
  );
}

export default WatchButton;
