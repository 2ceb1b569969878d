import { useNavigation } from '@react-navigation/native';
import { useBooks } from '../../hooks/books';
import { bill } from '../../stores/bill';
import { confirm } from '../../stores/feedback';

const COUNTER = [{ name: 'NewBill' }, { name: 'Checkout' }];

/**
 * Gives a function that opens Review with the bill that `fill(productsById)` starts, after asking if
 * another is being typed. It is null until the catalogue has loaded.
 */
export function useCounterWith() {
  const navigation = useNavigation();
  const { books } = useBooks();
  if (!books) return null;
  return async (fill) => {
    const question = {
      title: 'Replace the bill being typed?',
      message: 'It has items, and is not saved.',
    };
    if (
      bill.getState().lines.length > 0 &&
      !(await confirm({ ...question, label: 'Replace it', danger: true }))
    )
      return;
    fill(books.productsById);
    navigation.reset({
      index: COUNTER.length,
      routes: [navigation.getState().routes[0], ...COUNTER],
    });
  };
}
