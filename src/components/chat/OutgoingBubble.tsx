import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {chatActions, type OutgoingMessage} from '../../store/chat/chatSlice';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import MessageBubble from './MessageBubble';

interface OutgoingBubbleProps {
  message: OutgoingMessage;
}

function OutgoingBubble({message: {id, text, error}}: OutgoingBubbleProps) {
  const {t} = useTranslation(['chat', 'common']);
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();

  return (
    <View>
      <MessageBubble
        isOwn
        text={text}
        senderName={t('you')}
        caption={t(error ? 'failed' : 'sending')}
      />
      {error && (
        <>
          <AppText
            role="alert"
            variant="metadata"
            color="error"
            align="right"
            style={styles.reason}>
            {getErrorMessage(error)}
          </AppText>
          <View style={styles.actions}>
            <Button
              variant="destructiveText"
              size="compact"
              label={t('discard')}
              onPress={() => dispatch(chatActions.messageDiscarded({id}))}
            />
            <Button
              variant="text"
              size="compact"
              icon="refresh"
              label={t('common:actions.retry')}
              onPress={() => dispatch(chatActions.messageRetried({id}))}
            />
          </View>
        </>
      )}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    reason: {paddingTop: spacing.xs},
    actions: {
      flexDirection: 'row',
      justifyContent: 'flex-end',
      gap: spacing.lg,
    },
  });

export default OutgoingBubble;
