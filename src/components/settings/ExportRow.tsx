import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {usePendingAction} from '../../hooks/usePendingAction';
import {useTheme} from '../../hooks/useTheme';
import Icon from '../shared/Icon';
import ListRow, {type ListRowProps} from '../shared/ListRow';

interface ExportRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'hasDivider'
> {
  onExport: () => Promise<void>;
}

function ExportRow({onExport, subtitle, ...rowProps}: ExportRowProps) {
  const {t} = useTranslation('settings');
  const {colors} = useTheme();
  const {isPending, runAction} = usePendingAction(onExport);

  return (
    <ListRow
      {...rowProps}
      subtitle={isPending ? t('data.preparing') : subtitle}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="export-variant" size="md" color="secondary" />
        )
      }
      onPress={runAction}
    />
  );
}

export default ExportRow;
