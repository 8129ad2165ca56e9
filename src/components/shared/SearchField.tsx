import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import BareInput, {type BareInputProps} from './BareInput';
import Icon from './Icon';
import IconButton from './IconButton';

interface SearchFieldProps extends Omit<BareInputProps, 'style'> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  isLoading?: boolean;
  /** For layout only. */
  style?: StyleProp<ViewStyle>;
}

function SearchField({
  isLoading = false,
  style,
  ...inputProps
}: SearchFieldProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.frame, style]}>
      <View style={styles.leading}>
        {isLoading ? (
          <ActivityIndicator
            aria-label={t('loading')}
            color={colors.secondary}
          />
        ) : (
          <Icon name="magnify" color="secondary" />
        )}
      </View>
      <BareInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondary"
          label={t('actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = ({colors, radii, sizes}: Theme) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.row,
      backgroundColor: colors.input,
    },
    leading: {width: sizes.touchTarget, alignItems: 'center'},
    input: {flex: 1},
  });

export default SearchField;
