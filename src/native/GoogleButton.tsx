import {GoogleSigninButton} from '@react-native-google-signin/google-signin';
import {StyleSheet} from 'react-native';
import type {GoogleButtonProps} from '../types/platformServices';

function GoogleButton({isDark, isDisabled, onPress}: GoogleButtonProps) {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={
        isDark ? GoogleSigninButton.Color.Dark : GoogleSigninButton.Color.Light
      }
      disabled={isDisabled}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({button: {width: '100%'}});

export default GoogleButton;
