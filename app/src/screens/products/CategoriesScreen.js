import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Empty, Loaded } from '../../components/States';
import { plural } from '../../components/Text';
import { useBooks } from '../../hooks/books';
import { useCategories } from '../../hooks/categories';

export function CategoriesScreen({ navigation }) {
  const categories = useCategories();
  const { query, books } = useBooks();
  const add = {
    label: 'Add',
    icon: 'add',
    onPress: () => navigation.navigate('CategoryEdit'),
  };
  const countIn = (id) => books.products.filter((product) => product.categoryId === id).length;
  return (
    <Screen title="Categories" actions={<Button kind="quiet" {...add} />}>
      <Loaded queries={[categories, query]}>
        {() => (
          <List
            items={categories.data}
            renderItem={({ id, name }) => (
              <Row
                title={name}
                details={plural(countIn(id), 'product')}
                onPress={() => navigation.navigate('CategoryEdit', { id, name })}
              />
            )}
            empty={
              <Empty
                icon="albums-outline"
                title="No categories"
                message="Add one to group your products."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
