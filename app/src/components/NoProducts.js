import { useNavigation } from '@react-navigation/native';
import { useMember } from '../hooks/useMember';
import { Empty } from './States';

export function NoProducts() {
  const navigation = useNavigation();
  if (!useMember().can('manageCatalogue')) {
    return (
      <Empty
        icon="pricetags-outline"
        title="No products yet"
        message="They appear here as soon as the owner adds them."
      />
    );
  }
  return (
    <Empty
      icon="pricetags-outline"
      title="Add your first product"
      message="With its price, GST rate and stock, it is ready to bill."
      action={{
        label: 'Add product',
        icon: 'add',
        onPress: () => navigation.navigate('ProductEdit'),
      }}
    />
  );
}
