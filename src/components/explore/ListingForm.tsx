import {useTranslation} from 'react-i18next';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useListingForm} from '../../hooks/useListingForm';
import {useProAction} from '../../hooks/useProAction';
import {useTheme} from '../../hooks/useTheme';
import type {CollectionItem} from '../../services/collection/types';
import type {Listing} from '../../services/generatedApi';
import {MAX_NOTE_LENGTH} from '../../utils/listingForm';
import {countCodePoints} from '../../utils/validation';
import BoostSwitch from '../listings/BoostSwitch';
import ListingPhotosField from '../photo/ListingPhotosField';
import ActionBar from '../shared/ActionBar';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import ConfirmDialog from '../shared/ConfirmDialog';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import ScreenScroll from '../shared/ScreenScroll';
import Stepper from '../shared/Stepper';
import TextField from '../shared/TextField';
import AskPriceField from './AskPriceField';
import Footnote from './Footnote';
import ListingCardPanel from './ListingCardPanel';
import ListingModeField from './ListingModeField';

interface ListingFormProps {
  item: CollectionItem;
  /** The open listing of `item`, if it has one. */
  listing: Listing | undefined;
  onSaved: (listing: Listing) => void;
}

function ListingForm({item, listing, onSaved}: ListingFormProps) {
  const {t} = useTranslation([
    'market',
    'common',
    'card',
    'errors',
    'listings',
    'photos',
  ]);
  const {spacing} = useTheme();
  const {form, photos, currency, quantityRange, errorCode} = useListingForm(
    item,
    listing,
    savedListing => {
      allowLeaving();
      onSaved(savedListing);
    },
  );
  const {dialogProps, allowLeaving} = useDiscardGuard(
    form.dirty || photos.isDirty,
  );
  const {values, errors, touched, setFieldValue, setFieldTouched} = form;
  const hasFailedPhoto = photos.errorCode !== undefined;
  const boostAction = useProAction(() => setFieldValue('boostRequested', true));

  return (
    <>
      <ScreenScroll contentContainerStyle={{gap: spacing.lg}}>
        <ListingCardPanel item={item} />
        <ListingModeField
          mode={values.mode}
          onChange={mode => setFieldValue('mode', mode)}
        />
        <Panel padding="none">
          <ListRow
            title={t('card:fields.quantity')}
            subtitle={t('detail.available', {count: quantityRange.max})}
            trailing={
              <Stepper
                label={t('card:fields.quantity')}
                value={values.quantity}
                {...quantityRange}
                onChange={quantity => setFieldValue('quantity', quantity)}
              />
            }
          />
        </Panel>
        {errors.quantity !== undefined && (
          <Banner tone="error" message={errors.quantity} />
        )}
        <AskPriceField
          item={item}
          currency={currency}
          value={values.askPrice}
          error={touched.askPrice ? errors.askPrice : undefined}
          onChangeText={text => setFieldValue('askPrice', text)}
          onBlur={() => setFieldTouched('askPrice')}
        />
        <TextField
          label={t('publish.note')}
          hint={
            values.note === ''
              ? t('common:optional')
              : `${countCodePoints(values.note)}/${MAX_NOTE_LENGTH}`
          }
          placeholder={t('publish.notePlaceholder')}
          multiline
          value={values.note}
          error={errors.note}
          onChangeText={text => setFieldValue('note', text)}
        />
        <ListingPhotosField photos={photos} />
        <Panel padding="none">
          <BoostSwitch
            subtitle={t('listings:boost.hint')}
            value={values.boostRequested}
            onChange={isOn =>
              isOn
                ? boostAction.runWithPro()
                : setFieldValue('boostRequested', false)
            }
          />
        </Panel>
        <Footnote icon="shield-lock" text={t('publish.privacy')} />
      </ScreenScroll>
      <ActionBar>
        {errorCode !== null && (
          <Banner tone="error" message={t(`errors:${errorCode}`)} />
        )}
        {form.submitCount > 0 && !form.isValid && (
          <Banner tone="error" message={t('publish.invalid')} />
        )}
        {hasFailedPhoto && (
          <Banner tone="error" message={t('photos:field.failed')} />
        )}
        <Button
          label={
            photos.isUploading
              ? t('photos:field.waiting')
              : t(listing ? 'publish.save' : 'publish.submit')
          }
          isDisabled={photos.isUploading || hasFailedPhoto}
          onPress={form.submitForm}
        />
      </ActionBar>
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

export default ListingForm;
