import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as v from 'valibot';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useToast} from '../../hooks/useToast';
import {useUserName} from '../../hooks/useUserName';
import {getErrorCode} from '../../services/apiError';
import {useRateTradeMutation, type Trade} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {
  countCodePoints,
  createFormValidator,
  maxCodePoints,
} from '../../utils/validation';
import ActionBar from '../shared/ActionBar';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import ConfirmDialog from '../shared/ConfirmDialog';
import EmptyState from '../shared/EmptyState';
import ScreenScroll from '../shared/ScreenScroll';
import TextField from '../shared/TextField';
import Avatar from '../user/Avatar';
import ProBadge from '../user/ProBadge';
import OfferPreview from './OfferPreview';
import StarPicker, {type StarCount} from './StarPicker';

const MAX_COMMENT_LENGTH = 200;

interface RatingValues {
  stars: StarCount;
  comment: string;
}

interface RatingFormProps {
  trade: Trade;
}

function RatingForm({trade}: RatingFormProps) {
  const {t} = useTranslation(['trade', 'common']);
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const name = useUserName()(trade.counterparty);
  const [rateTrade, {error, isSuccess}] = useRateTradeMutation();

  const form = useFormik<RatingValues>({
    initialValues: {stars: 0, comment: ''},
    validate: createFormValidator(
      v.object({
        stars: v.pipe(v.number(), v.minValue(1, t('rate.starsRequired'))),
        comment: v.pipe(
          v.string(),
          v.trim(),
          maxCodePoints(
            MAX_COMMENT_LENGTH,
            t('common:validation.tooLong', {max: MAX_COMMENT_LENGTH}),
          ),
        ),
      }),
    ),
    async onSubmit({stars, comment}, {setFieldError}) {
      const result = await rateTrade({
        id: trade.id,
        newRating: {stars, comment: comment.trim() || undefined},
      });
      if (result.error === undefined) {
        showToast({message: t('rate.sent'), tone: 'success'});
        allowLeaving();
        navigation.goBack();
      } else if (getErrorCode(result.error) === 'abusive_text') {
        setFieldError('comment', getErrorMessage(result.error));
      }
    },
  });
  const {stars, comment} = form.values;
  const {dialogProps, allowLeaving} = useDiscardGuard(
    trade.canRate && comment.trim() !== '',
  );

  if (!trade.canRate && !isSuccess) {
    return (
      <EmptyState
        icon="star-check-outline"
        title={t(
          trade.myRatingStars === null
            ? 'rate.unavailable.title'
            : 'rate.unavailable.rated',
        )}
        message={t('rate.unavailable.message')}
        action={{
          label: t('common:actions.back'),
          onPress: () => navigation.goBack(),
        }}
      />
    );
  }
  return (
    <>
      <ScreenScroll>
        <View style={styles.header}>
          <Avatar user={trade.counterparty} size="xl" />
          {trade.counterparty.isPro && <ProBadge />}
          <AppText role="heading" variant="heading" align="center">
            {t('rate.question', {name})}
          </AppText>
          <OfferPreview offer={trade} />
        </View>
        <StarPicker
          value={stars}
          error={form.submitCount > 0 ? form.errors.stars : undefined}
          onChange={count => form.setFieldValue('stars', count)}
        />
        <TextField
          multiline
          label={t('rate.comment')}
          placeholder={t('rate.commentPlaceholder')}
          hint={`${countCodePoints(comment)}/${MAX_COMMENT_LENGTH}`}
          error={form.errors.comment}
          value={comment}
          onChangeText={form.handleChange('comment')}
        />
        <AppText variant="metadata" color="secondary">
          {t('rate.visibility')}
        </AppText>
      </ScreenScroll>
      <ActionBar>
        {error !== undefined && getErrorCode(error) !== 'abusive_text' && (
          <Banner tone="error" message={getErrorMessage(error)} />
        )}
        <Button label={t('rate.submit')} onPress={form.submitForm} />
      </ActionBar>
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    header: {alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm},
  });

export default RatingForm;
