import {useTranslation} from 'react-i18next';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsUserBlocked} from '../../hooks/useIsUserBlocked';
import {useReportForm} from '../../hooks/useReportForm';
import {useUserName} from '../../hooks/useUserName';
import type {PublicUser} from '../../services/generatedApi';
import {
  getReportSubject,
  MAX_REPORT_DETAILS_LENGTH,
  REASONS_BY_SUBJECT,
  type ReportTarget,
} from '../../utils/reports';
import {countCodePoints} from '../../utils/validation';
import ActionBar from '../shared/ActionBar';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import ConfirmDialog from '../shared/ConfirmDialog';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import ScreenScroll from '../shared/ScreenScroll';
import SwitchRow from '../shared/SwitchRow';
import TextField from '../shared/TextField';
import Avatar from '../user/Avatar';
import ProBadge from '../user/ProBadge';
import ReasonField from './ReasonField';

interface ReportFormProps {
  user: PublicUser;
  target: ReportTarget;
  onSent: (shouldBlock: boolean) => Promise<void>;
}

function ReportForm({user, target, onSent}: ReportFormProps) {
  const {t} = useTranslation('safety');
  const getErrorMessage = useErrorMessage();
  const name = useUserName()(user);
  const isBlocked = useIsUserBlocked(user.id);
  const {form, error} = useReportForm(target, onSent);
  const {reason, details, shouldBlock} = form.values;
  const {dialogProps} = useDiscardGuard(details.trim() !== '');
  const subject = getReportSubject(target);
  const wasSubmitted = form.submitCount > 0;
  // The invalid field can be scrolled out of view, so the action bar states the problem.
  const validationMessage = wasSubmitted
    ? (form.errors.reason ?? form.errors.details)
    : undefined;
  const errorMessage = validationMessage ?? (error && getErrorMessage(error));

  return (
    <>
      <ScreenScroll>
        <Panel padding="none">
          <ListRow
            leading={<Avatar user={user} size="md" />}
            title={name}
            titleBadge={user.isPro && <ProBadge />}
            subtitle={t(`report.subjects.${subject}`)}
          />
        </Panel>
        <ReasonField
          reasons={REASONS_BY_SUBJECT[subject]}
          value={reason}
          onChange={value => form.setFieldValue('reason', value)}
        />
        <TextField
          multiline
          label={t('report.details')}
          placeholder={t('report.detailsPlaceholder')}
          hint={`${countCodePoints(details)}/${MAX_REPORT_DETAILS_LENGTH}`}
          error={
            wasSubmitted || details !== '' ? form.errors.details : undefined
          }
          value={details}
          onChangeText={form.handleChange('details')}
        />
        {!isBlocked && (
          <Panel padding="none">
            <SwitchRow
              title={t('report.blockToo', {name})}
              subtitle={t('report.blockEffects')}
              value={shouldBlock}
              onChange={value => form.setFieldValue('shouldBlock', value)}
            />
          </Panel>
        )}
        <AppText variant="metadata" color="secondary">
          {t('report.emergency')}
        </AppText>
      </ScreenScroll>
      <ActionBar>
        {errorMessage !== undefined && (
          <Banner tone="error" message={errorMessage} />
        )}
        <Button label={t('report.submit')} onPress={form.submitForm} />
      </ActionBar>
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

export default ReportForm;
