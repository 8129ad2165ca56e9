import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useAppServices} from '../../hooks/useAppServices';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useMeasuredToastClearance} from '../../hooks/useToastClearance';
import {chatActions, selectDraft} from '../../store/chat/chatSlice';
import {queueDraft, queueMessage} from '../../store/chat/chatThunks';
import {selectIsSocketReady} from '../../store/connection/connectionSlice';
import type {Theme} from '../../theme/theme';
import type {QuickReply} from '../../utils/quickReplies';
import {countCodePoints} from '../../utils/validation';
import AppText from '../shared/AppText';
import BareInput from '../shared/BareInput';
import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';
import IconButton from '../shared/IconButton';

const MAX_MESSAGE_LENGTH = 1000;
const TYPING_INTERVAL_MS = 2000;

interface ComposerProps {
  channelId: string;
  quickReplies: QuickReply[];
}

function Composer({channelId, quickReplies}: ComposerProps) {
  const {t} = useTranslation('chat');
  const {sizes, spacing} = useTheme();
  const {fontScale} = useWindowDimensions();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const measureClearance = useMeasuredToastClearance();
  const dispatch = useAppDispatch();
  const {socket} = useAppServices();
  const isOnline = useIsOnline();
  const isSocketReady = useAppSelector(selectIsSocketReady);
  const isKeyboardVisible = useIsKeyboardVisible();
  const draft = useAppSelector(state => selectDraft(state, channelId));
  const lastTypingTime = useRef(0);
  const length = countCodePoints(draft.trim());
  const singleLineHeight = sizes.touchTarget * fontScale;
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function changeDraft(text: string) {
    dispatch(chatActions.draftChanged({channelId, text}));
    if (
      text !== '' &&
      Date.now() - lastTypingTime.current >= TYPING_INTERVAL_MS
    ) {
      lastTypingTime.current = Date.now();
      socket.emitTyping({channelId});
    }
  }

  function sendDraft() {
    dispatch(queueDraft(channelId));
    lastTypingTime.current = 0;
  }

  return (
    <View
      onLayout={measureClearance}
      style={[styles.composer, {paddingBottom: insets.bottom + spacing.sm}]}>
      {isSocketReady && !isKeyboardVisible && quickReplies.length > 0 && (
        <ChipRow>
          {quickReplies.map(reply => {
            const text = t(`quickReplies.${reply}`);
            return (
              <Chip
                key={reply}
                label={text}
                onPress={() => dispatch(queueMessage(channelId, text))}
              />
            );
          })}
        </ChipRow>
      )}
      {!isSocketReady && (
        <AppText variant="metadata" color="secondary" style={styles.notice}>
          {t(isOnline ? 'connecting' : 'offline')}
        </AppText>
      )}
      {isTooLong && (
        <AppText
          role="alert"
          variant="metadata"
          color="error"
          style={styles.notice}>
          {t('tooLong', {length, max: MAX_MESSAGE_LENGTH})}
        </AppText>
      )}
      <View style={styles.row}>
        <BareInput
          multiline
          aria-label={t('inputLabel')}
          placeholder={t('placeholder')}
          value={draft}
          onChangeText={changeDraft}
          style={[styles.input, draft === '' && {height: singleLineHeight}]}
        />
        <IconButton
          icon="send"
          variant="filled"
          label={t('send')}
          isDisabled={!isSocketReady || length === 0 || isTooLong}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    composer: {
      paddingTop: spacing.xs,
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
    notice: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
    row: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
    },
    input: {
      flex: 1,
      maxHeight: sizes.multilineInput,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      borderRadius: radii.sheet,
      backgroundColor: colors.input,
    },
  });

export default Composer;
