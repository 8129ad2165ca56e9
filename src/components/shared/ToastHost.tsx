import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {useTheme} from '../../hooks/useTheme';
import ToastNotice from './ToastNotice';

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still reach it.
  notice: ({props, hide, isVisible}) =>
    isVisible ? <ToastNotice options={props} onHide={hide} /> : null,
};

/** By default toasts appear below the header, clear of the keyboard and of every main action. */
function ToastHost() {
  const {sizes} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={TOAST_CONFIG}
      position="top"
      topOffset={insets.top + sizes.header}
      bottomOffset={insets.bottom + sizes.row}
    />
  );
}

export default ToastHost;
