import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { useItems } from '../../queries/equipment';
import { dotted } from '../../utils/format';
import { CATEGORY_LOOKS, kindAndSize } from './wording';

const NONE = { title: 'No items yet', message: 'Add the tools, PPE and workwear that you hand out.' };

export const Catalogue = ({ search }) => {
  const navigation = useNavigation();
  return (
    <PagedList
      list={useItems(search)}
      empty={search ? { title: 'No item matches' } : NONE}
      renderRow={(item) => (
        <ListRow
          Icon={CATEGORY_LOOKS[item.category].Icon}
          title={item.name}
          detail={dotted(kindAndSize(item), `${item.qty_out || 'none'} out`)}
          onPress={() => navigation.navigate('ItemForm', { id: item.id })}
        />
      )}
    />
  );
};
