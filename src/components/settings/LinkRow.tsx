import Icon from '../shared/Icon';
import ListRow, {type ListRowProps} from '../shared/ListRow';

/** A row whose action leaves the app. */
function LinkRow(props: Omit<ListRowProps, 'trailing'>) {
  return (
    <ListRow
      {...props}
      trailing={<Icon name="open-in-new" size="md" color="secondary" />}
    />
  );
}

export default LinkRow;
